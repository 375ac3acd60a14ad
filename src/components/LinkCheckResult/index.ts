export * from './LinkCheckResult';

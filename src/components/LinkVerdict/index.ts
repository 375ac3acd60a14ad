export * from './LinkVerdict';

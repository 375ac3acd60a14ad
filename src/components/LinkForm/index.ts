export * from './LinkForm';

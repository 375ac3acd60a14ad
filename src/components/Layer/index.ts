export * from './Layer';

export * from './AutoDeleteRow';

export * from './StatusActions';

export * from './StatusesEmpty';

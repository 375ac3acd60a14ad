export * from './Statuses';

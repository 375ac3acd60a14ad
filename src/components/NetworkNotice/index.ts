export * from './NetworkNotice';

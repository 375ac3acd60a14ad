export * from './StatusNotices';

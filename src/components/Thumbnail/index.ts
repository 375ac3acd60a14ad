export * from './Thumbnail';

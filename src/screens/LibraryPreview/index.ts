export * from './LibraryPreview';

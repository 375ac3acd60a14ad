export * from './StatusPreview';

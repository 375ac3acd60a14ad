export * from './FolderPath';

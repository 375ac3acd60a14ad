export * from './FolderHelpLink';

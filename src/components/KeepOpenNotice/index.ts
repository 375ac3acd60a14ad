export * from './KeepOpenNotice';

export * from './Library';

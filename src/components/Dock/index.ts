export * from './Dock';

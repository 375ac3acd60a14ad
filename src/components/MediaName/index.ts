export * from './MediaName';

export * from './MediaInfo';

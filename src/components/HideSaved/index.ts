export * from './HideSaved';

export * from './Overlays';

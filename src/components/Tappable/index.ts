export * from './Tappable';

export * from './StatusTile';

export * from './MediaTile';
export type { TileProps } from './types';

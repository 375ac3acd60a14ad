export * from './MediaGrid';
export { CELL_PADDING, SIDE_PADDING } from './styles';

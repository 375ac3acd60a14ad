export * from './MediaGrid';
export { SIDE_PADDING } from './styles';

export * from './ActionBar';
export * from './BarAction';
export { EXTRAS_HEIGHT } from './styles';

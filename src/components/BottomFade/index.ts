export * from './BottomFade';

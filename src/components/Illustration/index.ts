export * from './HeroIllustration';
export { Illustration } from './Illustration';
export type { IllustrationName } from './drawings';

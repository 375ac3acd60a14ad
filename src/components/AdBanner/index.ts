export * from './AdBanner';

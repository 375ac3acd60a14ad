export * from './AccountBar';

export * from './Downloads';

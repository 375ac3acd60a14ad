export * from './Trouble';

export * from './useShareActions';

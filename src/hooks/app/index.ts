export * from './useApp';
export * from './useBack';
export * from './useNow';
export * from './useStartup';

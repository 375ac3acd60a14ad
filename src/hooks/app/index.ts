export * from './useApp';
export * from './useBack';
export * from './useFocusedStore';
export * from './useNow';
export * from './useStartup';

export * from './useLink';
export * from './useLinkActions';
export * from './useRefusalText';

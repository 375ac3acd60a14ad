export * from './useAnnouncement';
export * from './useIsLargeText';

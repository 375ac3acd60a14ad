export * from './useAnnouncement';
export * from './useHeightClass';
export * from './useIsLargeText';

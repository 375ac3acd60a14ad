export * from './useDelete';
export * from './useLibraryItems';
export * from './useLibraryQuery';
export * from './useRename';
export * from './useSetFavourite';
export * from './useShowLargestFiles';
export * from './useSortMenu';

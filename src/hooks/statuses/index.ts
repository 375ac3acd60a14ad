export * from './useAccountActions';
export * from './useAccounts';
export * from './useAge';
export * from './useAutosave';
export * from './useFolderActions';
export * from './useRefresh';
export * from './useSaveStatuses';
export * from './useStatuses';

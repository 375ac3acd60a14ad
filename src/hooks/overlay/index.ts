export * from './useDialogs';
export * from './useDock';
export * from './useToast';

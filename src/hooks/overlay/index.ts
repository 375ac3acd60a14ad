export * from './useDialogs';
export * from './useDock';
export * from './useKeyboardHeight';
export * from './useToast';

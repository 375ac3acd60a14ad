export * from './useChosenLook';
export * from './useFinishConsent';
export * from './useSetting';

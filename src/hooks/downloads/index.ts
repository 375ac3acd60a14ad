export * from './useClearFinished';
export * from './useEndedJobToasts';
export * from './useFailureText';
export * from './useJobAction';
export * from './useJobs';
export * from './useJobStatus';

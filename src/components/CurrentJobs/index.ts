export * from './CurrentJobs';

export * from './JobCard';

export * from './JobList';

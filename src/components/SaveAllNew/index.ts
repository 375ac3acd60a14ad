export * from './SaveAllNew';

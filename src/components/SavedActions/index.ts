export * from './SavedActions';

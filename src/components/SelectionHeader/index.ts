export * from './SelectionHeader';

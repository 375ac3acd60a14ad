export * from './StorageSummary';
export * from './SourceTotals';

export * from './KindTabs';

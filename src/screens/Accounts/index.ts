export * from './Accounts';

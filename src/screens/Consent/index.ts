export * from './Consent';

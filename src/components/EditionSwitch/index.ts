export * from './EditionSwitch';

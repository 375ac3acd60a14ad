export * from './ConsentSwitches';

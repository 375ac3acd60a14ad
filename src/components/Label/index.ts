export * from './BarLabel';
export * from './Label';

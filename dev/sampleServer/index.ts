export { serveSampleLinks, type SampleLink } from './sampleLinks';
export { startSampleServer } from './server';
export type * from './types';

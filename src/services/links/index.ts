export { createProbe, type ProbeLink, type ProbeOptions } from './probe';

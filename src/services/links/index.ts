export { createProbe, type ProbeLink, type ProbeOptions } from './probe';
export { createLinkService, type LinkService } from './service';

export { createProbe } from './probe';
export { createLinkService, type LinkService } from './service';

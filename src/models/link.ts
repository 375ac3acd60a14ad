import type { Platform, Source } from './media';

/** Why a link cannot be downloaded. Each has its own message. */
export const LINK_PROBLEMS = [
  'no-link',
  'text-too-long',
  'not-https',
  'no-host',
  'bad-address',
  'too-long',
  'has-credentials',
  'non-ascii-host',
  'web-page',
  'unsupported-type',
  'empty-file',
  'too-large',
  'no-space',
  'sign-in-required',
  'forbidden',
  'not-found',
  'refused',
  'server-busy',
  'server-error',
  'too-many-redirects',
  'bad-redirect',
  'host-not-found',
  'certificate',
  'timeout',
  'connection-lost',
] as const;
export type LinkProblem = (typeof LINK_PROBLEMS)[number];

export const isLinkProblem = (code: string): code is LinkProblem =>
  LINK_PROBLEMS.some((problem) => problem === code);

/** A media file as its server describes it. */
export interface RemoteFile {
  /** Where the redirects ended, escaped for the transfer port. */
  finalUrl: string;
  fileName: string;
  mime: string;
  size: number | null;
  resumable: boolean;
  /** A strong ETag, or else Last-Modified, or else a weak ETag. */
  validator: string | null;
}

export interface PlatformLink {
  kind: Platform;
  url: string;
}

export interface InvalidLink {
  kind: 'invalid';
  problem: LinkProblem;
  /** Set with `unsupported-type`, and empty when the server named none. */
  mime?: string;
  status?: number;
  retryAfterMs?: number;
}

export const invalidLink = (problem: LinkProblem): InvalidLink => ({ kind: 'invalid', problem });

export type Probe = { kind: 'direct'; file: RemoteFile } | PlatformLink | InvalidLink;

/** A checked link, ready for the queue. */
export interface DownloadOffer {
  /** The link as given, followed afresh on each attempt. */
  url: string;
  source: Source;
  file: RemoteFile;
}

export const PROVIDER_REFUSALS = ['no-provider', 'provider-silent', 'provider-refused'] as const;
export type ProviderRefusal = (typeof PROVIDER_REFUSALS)[number];

/** What Check found. */
export type LinkCheck = { url: string; mime: string | null; size: number | null } & (
  | { kind: 'direct' | Platform; available: true; reason: null; offer: DownloadOffer }
  | {
      kind: Platform;
      available: false;
      reason: ProviderRefusal;
      /** The provider's own words, with `provider-refused`. */
      note?: string;
    }
  | { kind: 'invalid'; available: false; reason: LinkProblem }
);

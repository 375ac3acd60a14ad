import type { Platform, Source } from './media';

/** Why a link cannot be downloaded. Each has its own message. */
export const LINK_PROBLEMS = [
  'no-link',
  'not-https',
  'no-host',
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

/** A media file as its server describes it. */
export interface RemoteFile {
  /** Where the redirects ended, escaped for the transfer port. */
  finalUrl: string;
  fileName: string;
  mime: string;
  size: number | null;
  resumable: boolean;
  /** A strong ETag, or else Last-Modified: what `If-Range` accepts. */
  validator: string | null;
}

export type Probe =
  | { kind: 'direct'; file: RemoteFile }
  | { kind: Platform; url: string }
  | {
      kind: 'invalid';
      problem: LinkProblem;
      mime?: string;
      status?: number;
      retryAfterMs?: number;
    };

/** A checked link, ready for the queue. */
export interface DownloadOffer {
  /** The link as given, followed afresh on each attempt. */
  url: string;
  source: Source;
  file: RemoteFile;
}

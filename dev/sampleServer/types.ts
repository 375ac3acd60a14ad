import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';

/** How one path answers. With only a `body`, it is a well-behaved file with ranges and an ETag. */
export interface Habits {
  body?: Uint8Array | string;
  /** Makes the body this long with zeros, which are never all in memory. */
  padTo?: number;
  /** The Content-Type, or null for none. By default the path's extension decides. */
  type?: string | null;
  /** Sent with every answer, over the server's own. */
  headers?: Record<string, string>;

  /** Answers with this status and no file. With `redirectTo`, it replaces the 302. */
  status?: number;
  /** The same, for HEAD alone. */
  headStatus?: number;
  redirectTo?: string;
  /** Answers 410 once this many GETs have been served. */
  expiresAfter?: number;
  /** Takes the request and never answers. */
  silent?: boolean;

  /** `ignored` and `refused` (416) still send Accept-Ranges; `unadvertised` works without it. */
  ranges?: 'none' | 'ignored' | 'refused' | 'unadvertised';
  /** Starts each range this many bytes before the one asked for. */
  rangeShift?: number;
  /** Sends at most this many bytes of a range. */
  rangeCap?: number;
  ignoreIfRange?: boolean;
  /** `rotating` is a new strong ETag on every answer. */
  etag?: 'none' | 'weak' | 'rotating';
  /** Sends a whole body in chunks, with no Content-Length. */
  noLength?: boolean;
  /** Compresses the body, whatever the request accepts. */
  gzip?: boolean;

  bytesPerSecond?: number;
  /** Sends the file's bytes before this one, then waits for `release`. */
  holdAt?: number;
  /** Sends the file's bytes before this one, then drops the connection. */
  cutAt?: number;
  /** How many answers `cutAt` cuts. By default, all that reach it. */
  cutTimes?: number;

  /** Habits for a single request, over the others. */
  when?(request: LoggedRequest): Habits | false | undefined;
  /** Answers by hand. The request is logged, but not the bytes sent. */
  handler?(request: IncomingMessage, response: ServerResponse): void;
}

export interface LoggedRequest {
  method: string;
  /** The path and query exactly as they arrived. */
  target: string;
  headers: IncomingHttpHeaders;
  /** Of the body. */
  bytesSent: number;
  /** The answer is complete, or the connection has gone. */
  closed: boolean;
}

export interface ServedFile {
  url: string;
  requests: LoggedRequest[];
  /** Merges in habits for later requests. A new `body` swaps the file; undefined drops a habit. */
  change(habits: Habits): void;
  /** Lets held answers go on: to the end, or to a later byte. */
  release(nextHoldAt?: number): void;
  /** Drops every open connection to this path. */
  cut(): void;
  bytesSent(): number;
}

export interface SampleServer {
  origin: string;
  /** The certificate to trust, in PEM. */
  ca: string;
  requests: LoggedRequest[];
  /** Any query is part of the answer's `url`, but plays no part in matching requests. */
  serve(path: string, habits: Habits): ServedFile;
  close(): Promise<void>;
}

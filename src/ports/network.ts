import type { PrivatePath } from './storage';
import type { Unsubscribe } from './system';

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpAnswer {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
}

/**
 * One hop each: no redirect is followed, no cookie is sent, nothing is cached or compressed.
 * Rejects with `host-not-found`, `connection`, `certificate` or `aborted`.
 */
export interface HttpPort {
  /** Closes the connection as soon as the headers are in. */
  headers(request: HttpRequest & { method: 'HEAD' | 'GET' }): Promise<HttpAnswer>;
  /** GETs bytes `first` to `last`. The body is null unless it is a 206 of at most that length. */
  range(
    request: HttpRequest & { first: number; last: number },
  ): Promise<HttpAnswer & { body: Uint8Array | null }>;
}

export interface TransferRequest {
  url: string;
  to: PrivatePath;
  /** The size of the file on disk to continue it, or 0 to start over. */
  offset: number;
  headers: Record<string, string>;
  /** Aborting stops the transfer and keeps the bytes on disk. */
  signal: AbortSignal;
  /** Both count from the file's start. The last call claims completion even after a cut. */
  onProgress(doneBytes: number, totalBytes: number | null): void;
}

export interface TransferPort {
  /**
   * Streams a body to a file, making its folder, and shows no response headers. It follows
   * redirects, appends any 206 unchecked, and starts the file over on any other 2xx.
   * Settles only once the file is closed. Rejects with `http-status`, `no-space` or as `HttpPort`.
   */
  run(request: TransferRequest): Promise<'ended' | 'stopped'>;
}

export interface Connection {
  online: boolean;
  /** Wi-Fi or a cable. */
  wifi: boolean;
}

export interface ConnectionPort {
  /** Asks the system afresh: a socket error can arrive before the offline event. */
  current(): Promise<Connection>;
  subscribe(listener: (connection: Connection) => void): Unsubscribe;
}

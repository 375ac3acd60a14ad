export type PortErrorCode =
  | 'grant-lost'
  | 'not-found'
  | 'outside-app-folders'
  | 'no-space'
  | 'unreadable'
  | 'host-not-found'
  | 'connection'
  | 'certificate'
  | 'http-status'
  | 'aborted'
  | 'unknown';

/** What every port rejects with. Native messages can hold a URL or a name, so none is kept. */
export class PortError extends Error {
  readonly code: PortErrorCode;
  /** Set with `http-status`. */
  readonly status: number | undefined;

  constructor(code: PortErrorCode, status?: number) {
    super(code);
    this.name = 'PortError';
    this.code = code;
    this.status = status;
  }
}

export function errorCodeOf(error: unknown): PortErrorCode {
  return error instanceof PortError ? error.code : 'unknown';
}

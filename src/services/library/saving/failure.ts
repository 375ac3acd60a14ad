import type { SaveFailure, SaveOutcome } from '@/models/library';
import { errorCodeOf } from '@/ports';

export class SaveError extends Error {
  readonly reason: SaveFailure;

  constructor(reason: SaveFailure) {
    super(reason);
    this.reason = reason;
  }
}

export function failureOf(error: unknown): Extract<SaveOutcome, { result: 'failed' }> {
  if (error instanceof SaveError) return { result: 'failed', reason: error.reason };
  return { result: 'failed', reason: errorCodeOf(error) === 'no-space' ? 'no-space' : 'unknown' };
}

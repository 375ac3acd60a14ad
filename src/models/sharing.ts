import type { MediaFile } from './media';
import { mediaTypeOfName } from './mediaType';

/** Each file is copied before the sheet opens, and receivers take no more than this at once. */
export const MAX_SHARED_FILES = 100;

export type ShareProblem = 'too-many' | 'gone' | 'no-space' | 'unknown';

export type ShareOutcome =
  { result: 'sent'; missing: number } | { result: 'failed'; problem: ShareProblem };

/** The narrowest type that covers every file, so that the sheet offers the right apps. */
export function commonMimeOf(files: readonly MediaFile[]): string {
  const agreed = (types: (string | undefined)[]) =>
    new Set(types).size === 1 ? types[0] : undefined;
  return (
    agreed(files.map(({ name }) => mediaTypeOfName(name)?.mime)) ??
    agreed(files.map(({ kind }) => `${kind}/*`)) ??
    '*/*'
  );
}

import type { SaveFailure, SaveOutcome } from './library';
import type { StatusItem } from './status';

export interface FolderListing {
  /** `lost` needs a new grant. `failed` may pass, and keeps the items last seen. */
  access: 'open' | 'lost' | 'failed';
  /** Newest first. */
  items: readonly StatusItem[];
}

export interface SaveSummary {
  saved: number;
  duplicates: number;
  failures: SaveFailure[];
}

export const statusKey = (item: StatusItem) => item.uri;

export function newestFirst(a: StatusItem, b: StatusItem): number {
  return b.modifiedAt - a.modifiedAt || (a.uri < b.uri ? -1 : 1);
}

/** Several accounts as one list. A status that two of them have seen appears once. */
export function mergeStatuses(lists: readonly (readonly StatusItem[])[]): StatusItem[] {
  const byOrigin = new Map(lists.flat().map((item) => [item.originHash, item]));
  return [...byOrigin.values()].sort(newestFirst);
}

export function summarize(outcomes: readonly SaveOutcome[]): SaveSummary {
  return {
    saved: outcomes.filter(({ result }) => result === 'saved').length,
    duplicates: outcomes.filter(({ result }) => result === 'duplicate').length,
    failures: outcomes.flatMap((outcome) => (outcome.result === 'failed' ? [outcome.reason] : [])),
  };
}

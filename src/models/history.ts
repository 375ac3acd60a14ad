import * as v from 'valibot';
import { DOWNLOAD_FAILURES } from './downloadJob';
import { PROVIDER_REFUSALS } from './link';
import { sourceSchema } from './media';

export const historyEntrySchema = v.object({
  id: v.string(),
  jobId: v.string(),
  displayName: v.string(),
  source: sourceSchema,
  result: v.picklist(['done', 'failed', 'cancelled', 'unavailable']),
  /** Set when `result` is `failed` or `unavailable`. */
  reason: v.optional(v.picklist([...DOWNLOAD_FAILURES, ...PROVIDER_REFUSALS])),
  at: v.number(),
});
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

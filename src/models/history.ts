import * as v from 'valibot';
import { sourceSchema } from './media';

export const historyEntrySchema = v.object({
  id: v.string(),
  jobId: v.string(),
  displayName: v.string(),
  source: sourceSchema,
  result: v.picklist(['done', 'failed', 'cancelled', 'unavailable']),
  at: v.number(),
});
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

import * as v from 'valibot';
import { savedMediaSchema } from '@/models/savedMedia';

const additionSchema = v.object({
  action: v.literal('add'),
  /** The private file that is being copied in. */
  from: v.tupleWithRest([v.picklist(['cache', 'documents'])], v.string()),
  /** The record to be. Its `displayName` is the name asked of the gallery. */
  media: v.omit(savedMediaSchema, ['id', 'fileUri']),
});
export type Addition = v.InferOutput<typeof additionSchema>;

const renamingSchema = v.object({
  action: v.literal('rename'),
  name: v.string(),
  /** Whether to try once more if it never happened. A rename that the user saw fail is not. */
  retry: v.boolean(),
});
export type Renaming = v.InferOutput<typeof renamingSchema>;

/**
 * A change to the gallery that has begun, under the id of its record. An addition to a record that
 * already exists replaces that record's file.
 */
export const journalEntrySchema = v.object({
  id: v.string(),
  step: v.variant('action', [additionSchema, renamingSchema]),
});
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;

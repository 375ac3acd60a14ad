import * as v from 'valibot';
import { shortHash } from '@/utils/hash';
import { mediaKindSchema, sourceSchema, type MediaFile } from './media';

export const savedMediaSchema = v.object({
  id: v.string(),
  fileUri: v.string(),
  displayName: v.string(),
  kind: mediaKindSchema,
  source: sourceSchema,
  sizeBytes: v.number(),
  mime: v.string(),
  createdAt: v.number(),
  originHash: v.string(),
  durationMs: v.optional(v.number()),
  favourite: v.optional(v.boolean()),
});
export type SavedMedia = v.InferOutput<typeof savedMediaSchema>;

export function originHashOf(sourceName: string, sizeBytes: number): string {
  return shortHash(`${sizeBytes}/${sourceName}`);
}

export function fileOf(media: SavedMedia): MediaFile {
  const { fileUri, displayName, kind, sizeBytes, createdAt } = media;
  return { uri: fileUri, name: displayName, kind, size: sizeBytes, modifiedAt: createdAt };
}

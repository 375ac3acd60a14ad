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
  /** A status's name in its folder, kept only while the file has another. */
  originName: v.optional(v.string()),
  /** The gallery's time for the file. When it changes, the file was edited and is measured again. */
  fileModifiedAt: v.optional(v.number()),
  /** Set while the file is absent. The record is hidden, since the bin can bring the file back. */
  missingSince: v.optional(v.number()),
  /** Made from the file alone, so it gives way if the file's first record turns up. */
  adopted: v.optional(v.boolean()),
});
export type SavedMedia = v.InferOutput<typeof savedMediaSchema>;

export function originHashOf(sourceName: string, sizeBytes: number): string {
  return shortHash(`${sizeBytes}/${sourceName}`);
}

export const isPresent = (media: SavedMedia) => media.missingSince === undefined;

/** An adopted record's `source` is inferred from its file name, so it can be wrong. */
export const mayBeStatus = (media: SavedMedia) =>
  media.source === 'messaging' || media.adopted === true;

export const originNameOf = (media: SavedMedia) => media.originName ?? media.displayName;

export function fileOf(media: SavedMedia): MediaFile {
  const { fileUri, displayName, kind, sizeBytes, createdAt } = media;
  return { uri: fileUri, name: displayName, kind, size: sizeBytes, modifiedAt: createdAt };
}

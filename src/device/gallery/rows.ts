import { AssetField, MediaType, Query, type Album } from 'expo-media-library';
import { SECOND_MS } from '@/constants/limits';
import type { GalleryFile } from '@/ports';

// The media store keeps whole seconds.
const SLACK_MS = SECOND_MS;

/** Grows with each new row, and is the same under every name of the volume. */
export const rowNumberOf = (uri: string) => Number(uri.slice(uri.lastIndexOf('/') + 1));

/** The store has rows for folders and other files too. */
export const mediaIn = (album: Album) =>
  new Query().album(album).within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);

export async function rowsOf(query: Query): Promise<GalleryFile[]> {
  return (await query.exeForMetadata()).map((row) => ({
    uri: row.id,
    name: row.filename ?? '',
    kind: row.mediaType === MediaType.VIDEO ? 'video' : 'image',
    modifiedAt: row.modificationTime ?? 0,
    durationMs: row.duration,
  }));
}

/**
 * Looks among the few rows modified in a span of time, and only then in the whole album.
 * `Asset.getInfo` would be more direct, but it throws for a file that Android cannot decode.
 */
export async function findRow(
  album: Album,
  modified: { from: number; to: number },
  choose: (rows: GalleryFile[]) => GalleryFile | undefined,
): Promise<GalleryFile | undefined> {
  const nearby = mediaIn(album)
    .gte(AssetField.MODIFICATION_TIME, modified.from - SLACK_MS)
    .lte(AssetField.MODIFICATION_TIME, modified.to + SLACK_MS);
  return choose(await rowsOf(nearby)) ?? choose(await rowsOf(mediaIn(album)));
}

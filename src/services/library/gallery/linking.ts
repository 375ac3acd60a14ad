import { mediaTypeOfName } from '@/models/mediaType';
import { mayBeStatus, originHashOf, originNameOf, type SavedMedia } from '@/models/savedMedia';
import type { GalleryFile } from '@/ports';
import { newId } from '@/utils/id';
import { forEachChunk } from '../chunks';
import type { LibraryPorts } from '../context';

export interface MeasuredFile {
  file: GalleryFile;
  size: number;
}

const STATUS_NAME = /^[0-9a-f]{32}\.[^.]+$/i;
const MEASURED_AT_ONCE = 32;

/** Leaves out a file that has gone since it was listed. */
export async function measure(
  { gallery, shell }: LibraryPorts,
  files: readonly GalleryFile[],
): Promise<MeasuredFile[]> {
  const measured: MeasuredFile[] = [];
  await forEachChunk(shell, files, MEASURED_AT_ONCE, async (chunk) => {
    const answers = chunk.map(async (file) => ({ file, size: await gallery.size(file.uri) }));
    for (const { file, size } of await Promise.all(answers)) {
      if (size !== null) measured.push({ file, size });
    }
  });
  return measured;
}

/** Returns a copy of `media` with the URI, name and metadata of `file`. */
export function linkToFile(media: SavedMedia, file: GalleryFile): SavedMedia {
  const { missingSince: _missingSince, originName: _originName, ...otherFields } = media;
  const originName = originNameOf(media);
  return {
    ...otherFields,
    fileUri: file.uri,
    displayName: file.name,
    kind: file.kind,
    fileModifiedAt: file.modifiedAt,
    ...(file.durationMs !== null && { durationMs: file.durationMs }),
    ...(mayBeStatus(media) && originName !== file.name && { originName }),
  };
}

/** A record for a file that has none. */
export function adopt({ file, size }: MeasuredFile): SavedMedia {
  const media: SavedMedia = {
    id: newId(),
    fileUri: file.uri,
    displayName: file.name,
    kind: file.kind,
    source: STATUS_NAME.test(file.name) ? 'messaging' : 'web',
    sizeBytes: size,
    mime: mediaTypeOfName(file.name)?.mime ?? `${file.kind}/*`,
    createdAt: file.modifiedAt,
    originHash: originHashOf(file.name, size),
    adopted: true,
  };
  return linkToFile(media, file);
}

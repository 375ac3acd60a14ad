import type { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { STAGING_PATH } from '@/constants/paths';
import { mediaTypeOfName, splitName } from '@/models/mediaType';
import { PortError, type GalleryFile, type PrivatePath } from '@/ports';
import { newId } from '@/utils/id';
import { succeeds } from '../errors';
import { files } from '../files';
import { addFile } from './add';
import type { Albums } from './albums';

// Inside `STAGING_PATH`, so that a copy left by a killed process is removed.
const RENAME_STAGING_PATH: PrivatePath = [...STAGING_PATH, 'renaming'];

export async function removeFile(albums: Albums, uri: string): Promise<void> {
  const file = await albums.fileOf(uri);
  const asset = new Asset(uri);
  const gone = (await succeeds(() => file.delete())) && !(await succeeds(() => asset.getUri()));
  // This way always raises a system dialog, so it comes second.
  if (!gone) await asset.delete();
}

/** The media library has no rename, so the file is renamed and its row is expected to follow. */
export async function renameFile(albums: Albums, uri: string, name: string): Promise<GalleryFile> {
  const file = await albums.fileOf(uri);
  const oldName = file.name;
  if (await succeeds(() => renameOnDisk(file, name))) {
    let row: GalleryFile | undefined;
    try {
      row = await albums.rowOf(file);
    } finally {
      // Unless a query confirms the new name, the row may still point at `oldName`.
      if (!row) renameOnDisk(file, oldName);
    }
    if (row) return row;
  }
  return replaceWithCopy(albums, file, uri, name);
}

function renameOnDisk(file: File, name: string) {
  // Shared storage ignores case, and Java does nothing when both names lead to one file.
  if (file.name.toLowerCase() === name.toLowerCase()) {
    file.rename(newId() + splitName(name).extension);
  }
  file.rename(name);
}

async function replaceWithCopy(albums: Albums, original: File, uri: string, name: string) {
  const copy = await addCopy(albums, uri, name);
  try {
    await removeFile(albums, uri);
  } catch (error) {
    // The copy may go only while the original's bytes are still there.
    if (!original.size) return copy;
    await removeFile(albums, copy.uri);
    throw error;
  }
  return copy;
}

async function addCopy(albums: Albums, uri: string, name: string): Promise<GalleryFile> {
  const type = mediaTypeOfName(name);
  if (!type) throw new PortError('unknown');
  try {
    await files.copyIn(uri, [...RENAME_STAGING_PATH, name]);
    return await addFile(albums, [...RENAME_STAGING_PATH, name], type.kind);
  } finally {
    await files.remove(RENAME_STAGING_PATH);
  }
}

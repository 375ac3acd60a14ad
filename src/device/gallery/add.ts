import { Directory, File } from 'expo-file-system';
import { Album, Asset } from 'expo-media-library';
import { APP_NAME, GALLERY_FOLDERS } from '@/constants/sources';
import { freeName } from '@/models/fileName';
import type { MediaKind } from '@/models/media';
import { PortError, type GalleryFile, type PrivatePath } from '@/ports';
import { succeeds } from '../errors';
import { encodeName, existingFileAt } from '../privatePaths';
import type { Albums } from './albums';
import { findRow, rowNumberOf } from './rows';

const EMPTIED_ALBUM = /Album with ID=\S+ does not exist/;

export async function addFile(albums: Albums, from: PrivatePath, kind: MediaKind) {
  // Given a missing file, the library would leave a half-made row behind.
  const source = existingFileAt(from).uri;
  if (kind === 'image') return addToPictures(albums, source);

  const direct = await addToAlbum(await albums.find(GALLERY_FOLDERS.video), source);
  if (direct) return direct;
  const added = await addToPictures(albums, source);
  // The video is saved either way, and the next one tries the move again.
  return (await moveToMovies(albums, added).catch(() => undefined)) ?? added;
}

/** Writes nothing, and gives null, for an album that is unknown or has been emptied. */
async function addToAlbum(album: Album | undefined, source: string): Promise<GalleryFile | null> {
  if (!album) return null;
  const startedAt = Date.now();
  try {
    const number = rowNumberOf((await Asset.create(source, album)).id);
    return await newRow(album, startedAt, (row) => rowNumberOf(row.uri) === number);
  } catch (error) {
    if (EMPTIED_ALBUM.test(String(error))) return null;
    throw error;
  }
}

async function addToPictures({ known }: Albums, source: string): Promise<GalleryFile> {
  const direct = await addToAlbum(known.get(GALLERY_FOLDERS.image), source);
  if (direct) return direct;
  const startedAt = Date.now();
  // This works whether or not the folder exists, but does not say which row it made.
  const album = await Album.create(APP_NAME, [source]);
  known.set(GALLERY_FOLDERS.image, album);
  return newRow(album, startedAt, () => true);
}

async function newRow(album: Album, startedAt: number, matches: (row: GalleryFile) => boolean) {
  const row = await findRow(
    album,
    { from: startedAt, to: Date.now() },
    (rows) => rows.filter(matches).sort((a, b) => rowNumberOf(b.uri) - rowNumberOf(a.uri))[0],
  );
  if (!row) throw new PortError('unknown');
  return row;
}

/** expo-media-library creates albums only under Pictures. Moving a video creates one in Movies. */
async function moveToMovies(albums: Albums, added: GalleryFile) {
  const file = await albums.fileOf(added.uri);
  const origin = file.parentDirectory;
  const target = new Directory(origin.parentDirectory.parentDirectory, GALLERY_FOLDERS.video);
  // Expo rejects a shared-storage path that does not exist yet, so its parent must create it.
  target.parentDirectory.createDirectory(APP_NAME);

  // A file from an earlier install can have the name. It is unreadable, so `exists` is false.
  const isTaken = (name: string) => Boolean(new File(target.uri + encodeName(name)).size);
  file.rename(freeName(added.name, isTaken));
  if (await succeeds(() => file.move(target))) {
    const moved = await albums.rowOf(file).catch(() => undefined);
    if (moved) return moved;
    // No query confirmed a row at the new path, and a file without a row appears in no gallery.
    await file.move(origin);
  }
  file.rename(added.name);
  return albums.rowOf(file);
}

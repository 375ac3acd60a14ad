import { File } from 'expo-file-system';
import { Album, Asset, Query } from 'expo-media-library';
import { GALLERY_FOLDERS } from '@/constants/sources';
import { PortError, type GalleryFile } from '@/ports';
import { findRow, mediaIn, rowsOf } from './rows';

const APP_FOLDERS = Object.values(GALLERY_FOLDERS);
type AppFolder = (typeof APP_FOLDERS)[number];

function appFolderOf(fileUri: string): AppFolder | undefined {
  const folder = /^file:\/\/\/storage\/emulated\/\d+\/(.+)\/[^/]+$/.exec(fileUri)?.[1];
  return APP_FOLDERS.find((own) => own.toLowerCase() === folder?.toLowerCase());
}

export type Albums = ReturnType<typeof createAlbums>;

/**
 * The media store's view of the app's two folders. Both albums have one title, so they are told
 * apart by the path of a file in each. No id is stored, so none can be lost.
 */
export function createAlbums() {
  const known = new Map<AppFolder, Album>();
  const foreignIds = new Set<string>();
  const isPlaced = (id: string) =>
    foreignIds.has(id) || [...known.values()].some((album) => album.id === id);

  async function survey() {
    const all = await Album.getAll();
    // `getAll` answers a failed query with no albums, where a `Query` rejects.
    if (all.length === 0 && (await new Query().limit(1).exe()).length > 0) {
      throw new PortError('unknown');
    }
    for (const album of all.filter(({ id }) => !isPlaced(id))) {
      const [sample] = await mediaIn(album).limit(1).exe();
      if (!sample) continue;
      const folder = appFolderOf(await sample.getUri());
      if (folder) known.set(folder, album);
      else foreignIds.add(album.id);
    }
  }

  async function find(folder: AppFolder): Promise<Album | undefined> {
    if (!known.has(folder)) await survey();
    return known.get(folder);
  }

  async function list(): Promise<GalleryFile[]> {
    if (known.size < APP_FOLDERS.length) await survey();
    return (await Promise.all([...known.values()].map((album) => rowsOf(mediaIn(album))))).flat();
  }

  /** The only way from a row to its file, so nothing outside the two folders can be touched. */
  async function fileOf(uri: string): Promise<File> {
    if (!uri.startsWith('content://media/')) throw new PortError('outside-app-folders');
    const fileUri = await new Asset(uri).getUri().catch(async (error: unknown) => {
      // A failed query looks the same as a missing row.
      throw (await list()).some((row) => row.uri === uri) ? error : new PortError('not-found');
    });
    if (!appFolderOf(fileUri)) throw new PortError('outside-app-folders');
    const file = new File(fileUri);
    // A row in the Gallery's bin still answers to its own URI.
    if (file.name.startsWith('.trashed-')) throw new PortError('not-found');
    return file;
  }

  /** The row that the store has for a file, whichever id it gave it. */
  async function rowOf({ uri, name, lastModified }: File): Promise<GalleryFile | undefined> {
    const folder = appFolderOf(uri);
    const album = folder && (await find(folder));
    const modified = { from: lastModified ?? 0, to: lastModified ?? 0 };
    return album && findRow(album, modified, (rows) => rows.find((row) => row.name === name));
  }

  return { known, find, list, fileOf, rowOf };
}

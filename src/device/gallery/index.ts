import { errorCodeOf, type GalleryPort } from '@/ports';
import { guarded } from '../errors';
import { md5Of } from '../files';
import { addFile } from './add';
import { createAlbums } from './albums';
import { removeFile, renameFile } from './change';

export function createGallery(): GalleryPort {
  const albums = createAlbums();
  return {
    list: guarded(albums.list),
    add: guarded((from, kind) => addFile(albums, from, kind)),
    rename: guarded((uri, name) => renameFile(albums, uri, name)),
    remove: guarded((uri) => removeFile(albums, uri)),
    size: guarded(async (uri) => {
      try {
        return (await albums.fileOf(uri)).size;
      } catch (error) {
        if (errorCodeOf(error) === 'unknown') throw error;
        return null;
      }
    }),
    digest: guarded(async (uri) => {
      await albums.fileOf(uri);
      return md5Of(uri);
    }),
  };
}

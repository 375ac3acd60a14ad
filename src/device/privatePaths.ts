import { Directory, File, Paths } from 'expo-file-system';
import { PortError, type PrivatePath } from '@/ports';

const ROOTS = { cache: Paths.cache.uri, documents: Paths.document.uri };

// Java's URI parser rejects raw brackets, and Android finds no MIME type behind other punctuation.
export function encodeName(name: string): string {
  if (/^\.{0,2}$|[/\\]/.test(name)) throw new PortError('outside-app-folders');
  return encodeURIComponent(name).replace(
    /[!'()*~]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

const uriOf = ([root, ...segments]: PrivatePath) =>
  ROOTS[root] + segments.map(encodeName).join('/');

export const fileAt = (path: PrivatePath) => new File(uriOf(path));

export const folderAt = (path: PrivatePath) => new Directory(uriOf(path));

export function parentOf([root, ...segments]: PrivatePath): PrivatePath {
  return [root, ...segments.slice(0, -1)];
}

export function existingFileAt(path: PrivatePath): File {
  const file = fileAt(path);
  if (!file.exists) throw new PortError('not-found');
  return file;
}

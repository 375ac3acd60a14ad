import { parseDocumentUri } from '../../../dev/phone/uris';
import { queryProvider } from './calls';
import { device } from './device';
import { CACHE, DOCUMENTS, SHARED, isUnder, parseJavaUri, statOf } from './disk';
import { rowByPath, rowByUri } from './mediaStore';

export const isContent = (uri: string) => uri.startsWith('content://');

/** The path behind a file, document or media URI. Null when its provider shows nothing. */
export function pathOf(uri: string): string | null {
  if (!isContent(uri)) return parseJavaUri(uri);
  queryProvider();
  const { tree, document } = parseDocumentUri(uri);
  if (tree === null) return rowByUri(uri)?.path ?? null;
  return device.grants.has(tree) ? `${SHARED}/${document ?? tree}` : null;
}

/** FileSystemPath.javaFile */
export function javaPathOf(uri: string): string {
  if (isContent(uri)) throw new Error(`This method cannot be used with content URIs: ${uri}`);
  return parseJavaUri(uri);
}

/** FilePermissionService.kt asks `canRead` and `canWrite`, so a shared path has to exist. */
export function isPermitted(uri: string, permission: 'READ' | 'WRITE'): boolean {
  if (isContent(uri)) return true;
  const path = parseJavaUri(uri);
  if (isUnder(CACHE, path) || isUnder(DOCUMENTS, path)) return true;
  const stats = statOf(path);
  if (!stats) return false;
  const { moviesWritable, ownFilesWritable } = device.habits;
  if (stats.isDirectory()) {
    return permission === 'READ' || moviesWritable || !isUnder(`${SHARED}/Movies`, path);
  }
  return rowByPath(path)?.owned !== false && (permission === 'READ' || ownFilesWritable);
}

export function demand(uri: string, permission: 'READ' | 'WRITE') {
  if (!isPermitted(uri, permission)) {
    throw new Error(`Missing '${permission}' permission for accessing the file.`);
  }
}

import type { MediaKind } from '@/models/media';

const DOCUMENTS = 'content://com.android.externalstorage.documents';
const VOLUME = 'primary:';
const DOCUMENT_URI = new RegExp(`^${DOCUMENTS}(?:/tree/([^/]+))?(?:/document/([^/]+))?$`);

export const MEDIA_STORE = 'content://media/external';
const TABLES = { image: `${MEDIA_STORE}/images/media`, video: `${MEDIA_STORE}/video/media` };

const idOf = (path: string) => encodeURIComponent(VOLUME + path);

function pathOf(id: string | undefined): string | null {
  try {
    const decoded = decodeURIComponent(id ?? '');
    const plain = decoded.startsWith(VOLUME) && !decoded.split(/[:/\\]/).includes('..');
    return plain ? decoded.slice(VOLUME.length) : null;
  } catch {
    return null;
  }
}

/** What the picker gives for a folder. Paths count from the root of the phone's storage. */
export const treeUriOf = (folder: string) => `${DOCUMENTS}/tree/${idOf(folder)}`;

export const documentUriOf = (folder: string, name: string) =>
  `${treeUriOf(folder)}/document/${idOf(`${folder}/${name}`)}`;

export function parseDocumentUri(uri: string): { tree: string | null; document: string | null } {
  const [, tree, document] = DOCUMENT_URI.exec(uri) ?? [];
  return { tree: pathOf(tree), document: pathOf(document) };
}

/** What Android's media scanner makes of a name. */
export function scannedKind(name: string): MediaKind | null {
  if (name.startsWith('.')) return null;
  if (/\.(jpe?g|jpe|png|webp|gif|bmp|hei[cf]|avif|tiff?)$/i.test(name)) return 'image';
  return /\.(mp4|m4v|3gpp?|3g2|mov|qt|webm|mkv|avi|mpe?g|ogv)$/i.test(name) ? 'video' : null;
}

export const galleryUriOf = (kind: MediaKind, rowId: number) => `${TABLES[kind]}/${rowId}`;

export const isVideoUri = (uri: string) =>
  uri.startsWith(TABLES.video) || scannedKind(uri) === 'video';

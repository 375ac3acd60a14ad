import mime from 'mime/lite';
import type { MediaKind } from './media';

export interface MediaType {
  mime: string;
  kind: MediaKind;
  /** Without the dot. */
  extension: string;
}

// What Android's gallery can hold, each with the extension that people expect.
const GALLERY_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'image/bmp': 'bmp',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/avif': 'avif',
  'image/tiff': 'tiff',
  'video/mp4': 'mp4',
  'video/3gpp': '3gp',
  'video/3gpp2': '3g2',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'video/x-matroska': 'mkv',
  'video/x-msvideo': 'avi',
  'video/x-m4v': 'm4v',
  'video/mpeg': 'mpg',
  'video/ogg': 'ogv',
};

// Spellings that servers send for the types above.
const ALIASES = new Map([
  ['image/jpg', 'image/jpeg'],
  ['image/pjpeg', 'image/jpeg'],
  ['image/x-png', 'image/png'],
  ['image/apng', 'image/png'],
  ['image/x-ms-bmp', 'image/bmp'],
  ['video/3gp', 'video/3gpp'],
  ['video/mov', 'video/quicktime'],
  ['video/matroska', 'video/x-matroska'],
  ['video/avi', 'video/x-msvideo'],
  ['video/vnd.avi', 'video/x-msvideo'],
]);

const TYPES = Object.entries(GALLERY_EXTENSIONS).map(([type, extension]): MediaType => ({
  mime: type,
  kind: type.startsWith('image/') ? 'image' : 'video',
  extension,
}));
const BY_MIME = new Map(TYPES.map((type) => [type.mime, type]));
const BY_EXTENSION = new Map(TYPES.map((type) => [type.extension, type]));

/** A Content-Type without its parameters, in its usual spelling. */
export function essenceOf(contentType: string): string {
  const essence = contentType
    .replace(/[;,].*/, '')
    .trim()
    .toLowerCase();
  return ALIASES.get(essence) ?? essence;
}

/** Null for a type that the gallery cannot hold. */
export function mediaTypeOfMime(contentType: string): MediaType | null {
  return BY_MIME.get(essenceOf(contentType)) ?? null;
}

/** Null for a name whose extension is not a photo's or a video's. */
export function mediaTypeOfName(name: string): MediaType | null {
  const extension = splitName(name).extension.slice(1).toLowerCase();
  return BY_EXTENSION.get(extension) ?? mediaTypeOfMime(mime.getType(extension) ?? '');
}

/** The extension keeps its dot, and is empty for a name such as `.nomedia`. */
export function splitName(name: string): { stem: string; extension: string } {
  const dot = name.lastIndexOf('.');
  return dot > 0
    ? { stem: name.slice(0, dot), extension: name.slice(dot) }
    : { stem: name, extension: '' };
}

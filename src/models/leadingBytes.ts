import { filetypeextension } from 'magic-bytes.js';
import { KIB } from '@/constants/limits';
import { fitName } from './fileName';
import { mediaTypeOfMime, mediaTypeOfName, splitName, type MediaType } from './mediaType';

export const LEADING_BYTES = KIB;

const ISO_FORMATS = ['mp4', 'm4v', 'mov', '3gp', '3g2', 'heic', 'heif', 'avif'];

// Signatures that show only a container, each with the formats that a server may say it holds.
const CONTAINERS = new Map([
  ['mp4', ISO_FORMATS],
  ['heif', ['heic', 'avif']],
  ['ogx', ['ogv']],
  ['ogg', ['ogv']],
  ['ogm', ['ogv']],
]);

// Openings that the library lacks, or cannot tell from another format's.
const OTHER_SIGNATURES = [
  { opening: /^[^]{4}ftyp(?:hei[xms]|hev[cxms])/, extension: 'heic' },
  { opening: /^[^]{4}ftyp(?:msf1|mif2)/, extension: 'heif' },
  { opening: /^[^]{4}(?:skip|junk|pnot|styp|uuid)/, extension: 'mp4' },
  { opening: /^\x1a\x45\xdf\xa3[^]{0,48}webm/, extension: 'webm' },
];

// Every photo and video format has one in its header, and text has none.
const BINARY_BYTE = /[\x00-\x08\x0e-\x1f]/;
const WEB_PAGE = /<(?:!doctype html|html|head|body|meta|script|title)\b/i;

/** What a file really is. The server's word only chooses among types that the bytes allow. */
export function typeOfBytes(
  leading: Uint8Array,
  declaredMime: string,
): MediaType | 'empty-file' | 'web-page' | 'not-media' {
  if (leading.length === 0) return 'empty-file';
  const text = String.fromCharCode(...leading);
  if (!BINARY_BYTE.test(text)) return WEB_PAGE.test(text) ? 'web-page' : 'not-media';

  const other = OTHER_SIGNATURES.find(({ opening }) => opening.test(text));
  const extensions = other ? [other.extension] : filetypeextension(leading);
  const types = extensions.flatMap((extension) => mediaTypeOfName(`file.${extension}`) ?? []);
  const contained = extensions.flatMap((extension) => CONTAINERS.get(extension) ?? []);

  const declared = mediaTypeOfMime(declaredMime);
  const fits = declared && (types.includes(declared) || contained.includes(declared.extension));
  return fits ? declared : (types[0] ?? 'not-media');
}

export function nameForType(name: string, type: MediaType): string {
  if (mediaTypeOfName(name) === type) return name;
  return fitName(splitName(name).stem, `.${type.extension}`);
}

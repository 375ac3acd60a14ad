import { parse as parseDisposition } from 'content-disposition';
import { CONTROL_CHARACTER, fitName, FORBIDDEN_CHARACTER } from './fileName';
import { mediaTypeOfName, type MediaType } from './mediaType';

const EXTENSION = /\.[a-z\d]{3,4}(?![a-z\d])/gi;
const SERVER_EXTENSION = /\.(?:php|aspx?|ashx|jsp|cgi|html?|bin|tmp)$/i;
const UNUSABLE = new RegExp(`${FORBIDDEN_CHARACTER.source}|${CONTROL_CHARACTER.source}`, 'g');
// Android derives the MIME type from the extension, and may not know an alias such as `.jfif`.
const COMMON_ALIAS_EXTENSIONS = ['.jpeg', '.tif', '.mpeg'];

// Content-Disposition forms that servers send and RFC 6266 does not allow.
const TYPE_WITHOUT_SEMICOLON = /^(?:attachment|inline) +/i;
const QUOTED_EXTENDED_VALUE = /(filename\*=)"([^"]*)"/i;
const SINGLE_QUOTED_VALUE = /^'(.*)'$/;
const ENCODED_WORD = /=\?utf-8\?([bq])\?([^?]*)\?=\s*/gi;

/** Returns each photo or video extension in `text`, with its start and end index. */
export function findMediaExtensions(text: string) {
  return [...text.matchAll(EXTENSION)].flatMap(({ 0: extension, index }) => {
    const type = mediaTypeOfName(`a${extension}`);
    return type ? [{ type, extension, start: index, end: index + extension.length }] : [];
  });
}

interface NameSources {
  disposition?: string;
  /** The URL after redirects. */
  finalUrl: string;
  /** The URL before redirects, which often has the name when `finalUrl` is a storage key. */
  originalUrl: string;
}

/** Returns a safe file name for a download, always with an extension of `type`. */
export function deriveFileName(sources: NameSources, type: MediaType): string {
  const finalUrl = new URL(sources.finalUrl);
  const candidates = [
    parseSuggestedName(sources.disposition),
    ...findMediaNames(finalUrl),
    ...findMediaNames(new URL(sources.originalUrl)),
    getPathSegments(finalUrl).pop() ?? '',
  ];
  const fileName = candidates.map((name) => cleanName(name, type)).find(Boolean);
  return fileName ?? cleanName(finalUrl.hostname, type);
}

function getPathSegments({ pathname }: URL): string[] {
  return pathname.split('/').filter(Boolean).map(decodeEscapes);
}

/** Finds `a.jpg` in `/a.jpg`, `/a.jpg/revision/latest` and `/get.php?file=a.jpg`. */
function findMediaNames(url: URL): string[] {
  const parameterValues = [...url.searchParams.values()].map(decodeEscapes);
  return [...getPathSegments(url).reverse(), ...parameterValues].flatMap((part) => {
    const match = findMediaExtensions(part).pop();
    return match ? [part.slice(0, match.end)] : [];
  });
}

/** Returns an empty string if `disposition` has no name, or one that was not sent as UTF-8. */
function parseSuggestedName(disposition = ''): string {
  const repaired = disposition
    .replace(TYPE_WITHOUT_SEMICOLON, '')
    .replace(QUOTED_EXTENDED_VALUE, '$1$2');
  // The leading semicolon makes the disposition type optional.
  const { filename = '' } = parseDisposition(`;${repaired}`).parameters;
  const name = filename
    .replace(SINGLE_QUOTED_VALUE, '$1')
    .replace(ENCODED_WORD, convertEncodedWord);
  return name.includes('\ufffd') ? '' : decodeEscapes(name);
}

/** Converts an RFC 2047 encoded word, as .NET servers send, to percent escapes. */
function convertEncodedWord(_word: string, encoding: string, payload: string): string {
  if (encoding.toLowerCase() === 'q') return payload.replace(/_/g, ' ').replace(/=/g, '%');
  try {
    const bytes = [...atob(payload)].map((character) => character.charCodeAt(0));
    return bytes.map((byte) => `%${byte.toString(16).padStart(2, '0')}`).join('');
  } catch {
    return '';
  }
}

/** Returns an empty string if no usable character is left. */
function cleanName(source: string, type: MediaType): string {
  const name = source.replace(/^[^]*[/\\]/, '').normalize('NFC');
  // What follows the extension is an instruction to the server, as in `x.jpg:large`.
  const match = findMediaExtensions(name).pop();
  const stem = (match ? name.slice(0, match.start) : name.replace(SERVER_EXTENSION, ''))
    .replace(UNUSABLE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]{1,16}$/g, '');

  const standardExtension = `.${type.extension}`;
  const keepsExtension =
    match?.type === type &&
    [standardExtension, ...COMMON_ALIAS_EXTENSIONS].includes(match.extension.toLowerCase());
  return stem && fitName(stem, keepsExtension ? match.extension : standardExtension);
}

/** Leaves a bare `%`, and escapes that are not UTF-8, unchanged. */
function decodeEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

import { parse as parseDisposition } from 'content-disposition';
import { CONTROL_CHARACTER, fitName, FORBIDDEN_CHARACTER } from './fileName';
import { mediaTypeOfName, type MediaType } from './mediaType';

const EXTENSION = /\.[a-z\d]{3,4}(?![a-z\d])/gi;
const SERVER_EXTENSION = /\.(?:php|aspx?|ashx|jsp|cgi|html?|bin|tmp)$/i;
const UNUSABLE = new RegExp(`${FORBIDDEN_CHARACTER.source}|${CONTROL_CHARACTER.source}`, 'g');

/** Each photo or video extension in a link or a name, with its place. */
export function mediaExtensionsIn(text: string) {
  return [...text.matchAll(EXTENSION)].flatMap(({ 0: extension, index }) => {
    const type = mediaTypeOfName(`a${extension}`);
    return type ? [{ type, start: index, end: index + extension.length }] : [];
  });
}

/** A safe name for a download, always with an extension of its real type. */
export function nameOfLink(url: string, disposition: string | undefined, type: MediaType): string {
  const { hostname, pathname, searchParams } = new URL(url);
  const segments = pathname.split('/').filter(Boolean).map(unescaped).reverse();
  // As in `/a.jpg/revision/latest` and `/get.php?file=a.jpg`.
  const mentioned = [...segments, ...searchParams.values()].find(
    (part) => mediaExtensionsIn(part).length > 0,
  );

  const names = [suggestedName(disposition), mentioned, segments[0]];
  return (
    names.map((name) => cleanName(name ?? '', type)).find(Boolean) ?? cleanName(hostname, type)
  );
}

function suggestedName(disposition = ''): string {
  // Some servers leave out the leading `attachment`, and many escape the plain parameter too.
  return unescaped(parseDisposition(`;${disposition}`).parameters.filename ?? '');
}

/** Empty when nothing usable is left. */
function cleanName(source: string, type: MediaType): string {
  const name = source.replace(/^[^]*[/\\]/, '').normalize('NFC');
  // What follows the extension is an instruction to the server, as in `x.jpg:large`.
  const written = mediaExtensionsIn(name).pop();
  const stem = (written ? name.slice(0, written.start) : name.replace(SERVER_EXTENSION, ''))
    .replace(UNUSABLE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]{1,16}$/g, '');
  const extension =
    written?.type === type ? name.slice(written.start, written.end) : `.${type.extension}`;
  return stem && fitName(stem, extension);
}

/** Leaves alone a bare `%`, and escapes that are not UTF-8. */
function unescaped(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

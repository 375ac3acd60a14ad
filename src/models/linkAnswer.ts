import { parse as parseContentRange } from 'content-range';
import { MAX_DOWNLOAD_BYTES, SECOND_MS } from '@/constants/limits';
import type { HttpAnswer } from '@/ports';
import { isAscii } from './fileName';
import { invalidLink, type LinkProblem, type Probe } from './link';
import { deriveFileName, findMediaExtensions } from './linkName';
import { essenceOf, mediaTypeOfMime, mediaTypeOfName, type MediaType } from './mediaType';

const PAGE_TYPES = ['text/html', 'application/xhtml+xml'];

const STATUS_PROBLEMS = new Map<number, LinkProblem>([
  [204, 'empty-file'],
  [401, 'sign-in-required'],
  [403, 'forbidden'],
  [404, 'not-found'],
  [408, 'server-busy'],
  [410, 'not-found'],
  [429, 'server-busy'],
  [503, 'server-busy'],
]);

/** For a status that brought no file. */
export function problemOfStatus(status: number): LinkProblem {
  return STATUS_PROBLEMS.get(status) ?? (status >= 500 ? 'server-error' : 'refused');
}

/** Describes the file from the response at the end of a link's redirects. */
export function describeResponse(
  urls: { originalUrl: string; finalUrl: string },
  response: HttpAnswer,
  now: number,
): Probe {
  const { finalUrl } = urls;
  const { status, headers } = response;
  if (![200, 203, 206].includes(status)) {
    return {
      ...invalidLink(problemOfStatus(status)),
      status,
      retryAfterMs: retryAfterOf(response, now),
    };
  }

  const mime = essenceOf(headers['content-type'] ?? '');
  if (PAGE_TYPES.includes(mime)) return invalidLink('web-page');
  const type = mediaTypeOfMime(mime) ?? inferMediaType(mime, finalUrl);
  if (!type) return { ...invalidLink('unsupported-type'), mime };

  const size = getFileSize(response);
  if (size === 0) return invalidLink('empty-file');
  if (size !== null && size > MAX_DOWNLOAD_BYTES) return invalidLink('too-large');

  const file = {
    finalUrl,
    fileName: deriveFileName({ ...urls, disposition: headers['content-disposition'] }, type),
    mime: type.mime,
    size,
    // A 206 proves range support, and many servers omit Accept-Ranges from it.
    resumable: status === 206 || /\bbytes\b/i.test(headers['accept-ranges'] ?? ''),
    validator: getValidator(response),
  };
  return { kind: 'direct', file };
}

/**
 * Object stores return the Content-Type that the uploader set, such as `video/mkv` or `image/*`.
 * The result is provisional: the file's leading bytes decide the type that is saved.
 */
function inferMediaType(mime: string, url: string): MediaType | null {
  const [, kind, subtype] = /^(image|video)\/(?:x-)?(.*)$/.exec(mime) ?? [];
  if (!kind) return null;
  if (subtype && subtype !== '*') return mediaTypeOfName(`file.${subtype}`);

  const urlType = findMediaExtensions(url).pop()?.type;
  if (urlType?.kind === kind) return urlType;
  return mediaTypeOfMime(kind === 'image' ? 'image/jpeg' : 'video/mp4');
}

/** Returns the complete file's size. Some servers send a range with status 200, not 206. */
export function getFileSize({ status, headers }: HttpAnswer): number | null {
  const contentRange = parseContentRange(headers['content-range'] ?? '');
  if (contentRange || status === 206) return contentRange?.size ?? null;
  if (headers['transfer-encoding'] !== undefined) return null;
  // A proxy can repeat the header, and the copies arrive joined by commas.
  const length = /^(\d+)(?:\s*,\s*\1)*$/.exec(headers['content-length']?.trim() ?? '')?.[1];
  return length === undefined ? null : Number(length);
}

/** If-Range takes no weak ETag, and OkHttp sends only ASCII header values. */
export function isValidIfRange(validator: string): boolean {
  return !validator.startsWith('W/') && isAscii(validator);
}

/** Prefers a validator that If-Range accepts. Any other still shows that the file changed. */
export function getValidator({ headers }: HttpAnswer): string | null {
  const validators = [headers.etag ?? '', headers['last-modified'] ?? ''].filter(Boolean);
  return validators.find(isValidIfRange) ?? validators[0] ?? null;
}

/** Retry-After is seconds or a date. A date is read by the server's own clock where it gave one. */
export function retryAfterOf({ headers }: HttpAnswer, now: number): number | undefined {
  const value = headers['retry-after']?.trim() ?? '';
  const wait = /^\d+(?:\.\d+)?$/.test(value)
    ? Number(value) * SECOND_MS
    : Date.parse(value) - (Date.parse(headers.date ?? '') || now);
  return wait >= 0 ? wait : undefined;
}

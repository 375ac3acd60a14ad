import { find } from 'linkifyjs';
import { isAscii } from './fileName';
import { invalidLink } from './link';
import { addressOf, type LinkAddress } from './linkAddress';
import { findMediaExtensions } from './linkName';
import { mediaTypeOfName } from './mediaType';

const MAX_LINK_LENGTH = 2048;
export const MAX_TEXT_LENGTH = 20_000;

// Soft hyphens, zero-width spaces and direction marks, which copying picks up unseen.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Joiners are part of Persian and Indic spelling, so they only go where no such letter leads.
const STRAY_JOINERS = /(^|[\s -~])[\u200c\u200d]+/g;
// Guillemets and curly quotes; Arabic, Indic, CJK and full-width punctuation; symbols and emoji.
// An apostrophe before a letter is part of a word.
const PROSE_MARK =
  /(?!’[a-zà-ÿ])[«»،؛؟۔।॥\u2014-\u2027\u2039\u203a\u2190-\u2bff\u3001\u3002\u3008-\u301f！（），．：；？［］\ud83c-\ud83e]/i;

// How HTML and JSON source text escape `&` and `/` in a URL.
const ESCAPED_AMPERSAND = /(?:&|\\u0026)(?:amp;|#0*38;|#x0*26;)*/gi;
const ESCAPED_SLASH = /\\\/|\\u002f|&#0*47;|&#x0*2f;/gi;
// The result of pasting a URL after a typed scheme.
const REPEATED_SCHEME = /https?:\/\/(?=https?:\/\/)/gi;

const HOSTLESS_SCHEME = /^\s*(?:data:\w+\/|(?:blob|javascript|magnet|mailto|tel):\S)/i;
const WITH_SCHEME = /(?:https?|\b(?![a-z]{0,20}https?:)[a-z][a-z\d+-]{1,20}):\/\/[^\s<>"]*/gi;
const BARE_IP = /(?:\b\d{1,3}(?:\.\d{1,3}){3}|\[[\da-f:]{2,39}\])(?::\d+)?\/[^\s<>"]*/gi;
const HOST_AND_SLASH = /^[a-z]+:\/\/[^/]+\//i;
const MARKUP_AFTER = /(?:\]\(https?:|\[\/[a-z]+\]).*/i;
const SECOND_LINK = /(\.[a-z\d]{3,4})[,;]?https?:\/\/.*/i;
const NEXT_SCHEME = /https?:\/\/.*/i;
const UP_TO_LAST_PARAMETER = /^.*[?&][\w-]+=/;
const QUOTED_URL = /["“<](https:\/\/[^"”<>\n]+)["”>]/gi;

/** Finds the link in typed, pasted or shared text, and validates it without any request. */
export function readLink(text: string): LinkAddress {
  const link = findLink(text);
  if (link !== undefined) {
    return [...link].length > MAX_LINK_LENGTH ? invalidLink('too-long') : addressOf(link);
  }
  if (HOSTLESS_SCHEME.test(text)) return invalidLink('not-https');
  return invalidLink(text.length > MAX_TEXT_LENGTH ? 'text-too-long' : 'no-link');
}

/** Returns the link as written, valid or not. Of several, the most likely to be a media file. */
export function findLink(input: string): string | undefined {
  if (input.length > MAX_TEXT_LENGTH || HOSTLESS_SCHEME.test(input)) return undefined;
  const text = normalizeText(input);
  const quotedUrls = [...text.matchAll(QUOTED_URL)].map(([, url = '']) => url);
  const urlWithSpaces = [text, ...quotedUrls].find(isUrlWithSpaces);
  if (urlWithSpaces) return urlWithSpaces;

  const linksWithScheme = [...text.matchAll(WITH_SCHEME)].map((match) =>
    trimProse(match[0], {
      isWholeText: match[0] === text,
      precedingCharacter: text[match.index - 1],
    }),
  );
  return selectLink(linksWithScheme.length > 0 ? linksWithScheme : findLinksWithoutScheme(text));
}

function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(STRAY_JOINERS, '$1')
    .replace(ESCAPED_AMPERSAND, '&')
    .replace(ESCAPED_SLASH, '/')
    .replace(REPEATED_SCHEME, '')
    .trim();
}

function selectLink(links: string[]): string | undefined {
  const httpsLinks = links.filter((link) => /^https:/i.test(link));
  return httpsLinks.find(hasMediaExtension) ?? httpsLinks[0] ?? links[0];
}

/** True for `/a.jpg`, `/a.jpg:large`, `/get?file=a.jpg` and `/a?format=jpg`. */
function hasMediaExtension(link: string): boolean {
  const pathAndQuery = link.replace(HOST_AND_SLASH, '');
  return findMediaExtensions(pathAndQuery.replace(/=/g, '.')).length > 0;
}

function findLinksWithoutScheme(text: string): string[] {
  const domainLinks = text.split(/[\s<>"]+/).flatMap((word) => {
    const found = find(word, 'url')[0];
    return found ? [word.slice(found.start)] : [];
  });
  return (
    [...(text.match(BARE_IP) ?? []), ...domainLinks]
      // `.mov` is a top-level domain too, but `clip.mov` is far more likely a file's name.
      .filter((token) => token.includes('/') || !endsAsMedia(token))
      .map((token) => {
        const link = /^[a-z]+:\D/i.test(token) ? token : `https://${token}`;
        return trimProse(link, { isWholeText: token === text });
      })
  );
}

/**
 * An address bar shows `my%20trip.mp4` as `my trip.mp4`, and people copy what they see. A space
 * belongs to the URL if the file extension or another query parameter comes after it.
 */
function isUrlWithSpaces(text: string): boolean {
  const [, start, rest = ''] = /^(https:\/\/[^\s/]+\/[^\s#]*[^\s?#/]) (.+)$/i.exec(text) ?? [];
  if (start === undefined || rest.includes('://')) return false;
  if (start.includes('?')) return /&[\w-]+=\S*$/.test(rest);
  return findMediaExtensions(start).length === 0 && endsAsMedia(text.replace(/\?\S+$/, ''));
}

/** Removes the trailing characters of `token` that belong to the surrounding sentence. */
function trimProse(
  token: string,
  context: { isWholeText: boolean; precedingCharacter?: string },
): string {
  const link = trimAtProseMark(token.replace(MARKUP_AFTER, '').replace(SECOND_LINK, '$1'));
  const found = find(link, 'url')[0];
  const trimmed = found?.start === 0 ? found.value : link.replace(/[.,;:!?')\]]{1,8}$/, '');
  const cleanLink = trimEmphasis(trimmed, context.precedingCharacter);
  // With no sentence around it, a closing `.` or `)` can be part of a signature.
  return context.isWholeText && !endsAsMedia(cleanLink) ? link : cleanLink;
}

/** A mark ends the link only after its host, last media extension and last parameter name. */
function trimAtProseMark(token: string): string {
  const pathStart = HOST_AND_SLASH.exec(token)?.[0].length ?? 0;
  const pathAndQuery = token.slice(pathStart);
  // Chinese and Thai put no space between an extension and the next word.
  const extensionBeforeWord = findMediaExtensions(pathAndQuery).find(
    ({ end }) => !isAscii(pathAndQuery.charAt(end)),
  );
  const candidate = pathAndQuery.slice(0, extensionBeforeWord?.end);

  const beforeNextLink = candidate.replace(NEXT_SCHEME, '');
  const searchStart = Math.max(
    findMediaExtensions(beforeNextLink).pop()?.end ?? 0,
    UP_TO_LAST_PARAMETER.exec(beforeNextLink)?.[0].length ?? 0,
  );
  const markIndex = candidate.slice(searchStart).search(PROSE_MARK);
  return token.slice(0, pathStart + (markIndex < 0 ? candidate.length : searchStart + markIndex));
}

/** Chat apps mark bold, italic, struck, code and spoiler text with a pair of these. */
function trimEmphasis(link: string, precedingCharacter = ''): string {
  const closingMarks = /[*_~`|]{1,3}$/.exec(link)?.[0];
  return precedingCharacter && closingMarks?.includes(precedingCharacter)
    ? link.slice(0, -closingMarks.length)
    : link;
}

function endsAsMedia(text: string): boolean {
  return mediaTypeOfName(text) !== null;
}

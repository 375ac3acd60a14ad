import { find } from 'linkifyjs';
import { isAscii } from './fileName';
import { invalidLink } from './link';
import { addressOf, type LinkAddress } from './linkAddress';
import { mediaExtensionsIn } from './linkName';
import { mediaTypeOfName } from './mediaType';

export const MAX_LINK_LENGTH = 2048;
export const MAX_TEXT_LENGTH = 20_000;

// Soft hyphens, zero-width spaces and direction marks, which copying picks up unseen.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Joiners are part of Persian and Indic spelling, so they only go where no such letter leads.
const STRAY_JOINERS = /(^|[\s -~])[\u200c\u200d]+/g;
// Guillemets and curly quotes; Arabic, Indic, CJK and full-width punctuation; symbols and emoji.
const PROSE_MARK =
  /[«»،؛؟۔।॥\u2014-\u2027\u2039\u203a\u2190-\u2bff\u3001\u3002\u3008-\u301f！（），．：；？［］\ud83c-\ud83e]/;

const HOSTLESS_SCHEME = /^\s*(?:data:\w+\/|(?:blob|javascript|magnet|mailto|tel):\S)/i;
const WITH_SCHEME = /(?:https?|\b(?![a-z]{0,20}https?:)[a-z][a-z\d+-]{1,20}):\/\/[^\s<>"]*/gi;
const BARE_IP = /(?:\b\d{1,3}(?:\.\d{1,3}){3}|\[[\da-f:]{2,39}\])(?::\d+)?\/[^\s<>"]*/gi;
const HOST_AND_SLASH = /^[a-z]+:\/\/[^/]+\//i;
const MARKUP_AFTER = /(?:\]\(https?:|\[\/[a-z]+\]).*/i;
const SECOND_LINK = /(\.[a-z\d]{3,4})[,;]?https?:\/\/.*/i;

/** Finds the link in typed, pasted or shared text, and validates it without any request. */
export function readLink(text: string): LinkAddress {
  const link = findLink(text);
  if (link !== undefined) {
    return [...link].length > MAX_LINK_LENGTH ? invalidLink('too-long') : addressOf(link);
  }
  if (HOSTLESS_SCHEME.test(text)) return invalidLink('not-https');
  return invalidLink(text.length > MAX_TEXT_LENGTH ? 'text-too-long' : 'no-link');
}

/** The link as written, valid or not. Of several, the likeliest to be a media file. */
export function findLink(typed: string): string | undefined {
  if (typed.length > MAX_TEXT_LENGTH || HOSTLESS_SCHEME.test(typed)) return undefined;
  const text = typed
    .replace(INVISIBLE, '')
    .replace(STRAY_JOINERS, '$1')
    .replace(/&amp;/g, '&')
    .trim();
  if (isLinkWithSpaces(text)) return text;

  const written = [...text.matchAll(WITH_SCHEME)].map((match) =>
    withoutProse(match[0], { alone: match[0] === text, opener: text[match.index - 1] }),
  );
  const links = written.length > 0 ? written : linksWithNoScheme(text);
  const secure = links.filter((link) => /^https:/i.test(link));
  return secure.find((link) => endsAsMedia(link.replace(/[?#].*/, ''))) ?? secure[0] ?? links[0];
}

function linksWithNoScheme(text: string): string[] {
  const named = text.split(/[\s<>"]+/).flatMap((word) => {
    const found = find(word, 'url')[0];
    return found ? [word.slice(found.start)] : [];
  });
  return (
    [...(text.match(BARE_IP) ?? []), ...named]
      // `.mov` is a top-level domain too, but `clip.mov` is far more likely a file's name.
      .filter((run) => run.includes('/') || !endsAsMedia(run))
      .map((run) => {
        const link = /^[a-z]+:\D/i.test(run) ? run : `https://${run}`;
        return withoutProse(link, { alone: run === text });
      })
  );
}

/** An address bar shows `my%20trip.mp4` as `my trip.mp4`, and people copy what they see. */
function isLinkWithSpaces(text: string): boolean {
  const head = /^(https:\/\/[^\s/]+\/[^\s?#]*[^\s?#/]) [^\n:]+$/i.exec(text)?.[1];
  return head !== undefined && mediaExtensionsIn(head).length === 0 && endsAsMedia(text);
}

/** Cuts off what the sentence around a link has left on its end. */
function withoutProse(run: string, around: { alone: boolean; opener?: string }): string {
  const link = beforeProseMark(run.replace(MARKUP_AFTER, '').replace(SECOND_LINK, '$1'));
  const found = find(link, 'url')[0];
  const trimmed = found?.start === 0 ? found.value : link.replace(/[.,;:!?')\]]{1,8}$/, '');
  const bare = withoutEmphasis(trimmed, around.opener);
  // With no sentence around it, a closing `.` or `)` can be part of a signature.
  return around.alone && !endsAsMedia(bare) ? link : bare;
}

/** A host or a file's name may hold any of the marks, so only what follows them is in doubt. */
function beforeProseMark(run: string): string {
  const nameEnd = mediaExtensionsIn(run)[0]?.end;
  // Chinese and Thai put no space before the next word.
  if (nameEnd && !isAscii(run.charAt(nameEnd))) return run.slice(0, nameEnd);

  const certain = nameEnd ?? HOST_AND_SLASH.exec(run)?.[0].length ?? 0;
  const mark = run.slice(certain).search(PROSE_MARK);
  return mark < 0 ? run : run.slice(0, certain + mark);
}

/** Chat apps mark bold, italic, struck and code text with a pair of these. */
function withoutEmphasis(link: string, opener = ''): string {
  const closer = /[*_~`]{1,3}$/.exec(link)?.[0];
  return opener && closer?.includes(opener) ? link.slice(0, -closer.length) : link;
}

function endsAsMedia(text: string): boolean {
  return mediaTypeOfName(text) !== null;
}

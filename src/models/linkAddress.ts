import { SOURCES } from '@/constants/sources';
import { invalidLink, type InvalidLink, type PlatformLink } from './link';
import type { Platform } from './media';

/** Only a `web` address may be requested. */
export type LinkAddress = { kind: 'web'; url: string } | PlatformLink | InvalidLink;

const PLATFORMS: Platform[] = ['networkA', 'networkB'];

const SCHEME = /^([a-z][a-z\d+.-]*):/i;
const AUTHORITY = /^(?:https:)?[/\\]{2}([^/\\?#]*)/i;
const NON_ASCII = /[\u0080-\uffff]|%[89a-f][\da-f]/i;
const HOST = /^(?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])$/;

// What java.net.URI throws on. An existing escape is left alone, or a signature would break.
const ILLEGAL_IN_PATH = /%(?![\da-f]{2})|[^\w%.~!$&'()*+,;=:@/-]/gi;
const ILLEGAL_IN_QUERY = /%(?![\da-f]{2})|[^\w%.~!$&'()*+,;=:@/?[\]-]/gi;

/** Validates a URL, or a redirect's target relative to `base`, and spells it for the ports. */
export function addressOf(link: string, base?: string): LinkAddress {
  const scheme = SCHEME.exec(link)?.[1]?.toLowerCase();
  if (scheme !== undefined && scheme !== 'https') return invalidLink('not-https');

  // Judged before parsing: `URL` takes the host of `https:///a.jpg` from its path, and only
  // some implementations turn a look-alike such as `ｉｇ.me` into the host that it reaches.
  const authority = AUTHORITY.exec(link)?.[1];
  if (authority !== undefined) {
    if (authority.includes('@')) return invalidLink('has-credentials');
    if (/^(?::\d*)?$/.test(authority)) return invalidLink('no-host');
    if (NON_ASCII.test(authority)) return invalidLink('non-ascii-host');
  }

  const parsed = parseUrl(link, base);
  const host = parsed?.hostname.replace(/\.$/, '') ?? '';
  if (parsed?.protocol !== 'https:' || !HOST.test(host)) return invalidLink('bad-address');

  const port = parsed.port && `:${parsed.port}`;
  const path = parsed.pathname.replace(ILLEGAL_IN_PATH, encodeURIComponent);
  const query = parsed.search.replace(ILLEGAL_IN_QUERY, encodeURIComponent);
  return { kind: platformOf(host) ?? 'web', url: `https://${host}${port}${path}${query}` };
}

/** For a URL that `addressOf` has passed. */
export function hostOf(url: string): string {
  return new URL(url).hostname;
}

function platformOf(host: string): Platform | undefined {
  return PLATFORMS.find((platform) =>
    SOURCES[platform].hosts.some((known) => host === known || host.endsWith(`.${known}`)),
  );
}

function parseUrl(link: string, base?: string): URL | null {
  try {
    return new URL(link, base);
  } catch {
    return null;
  }
}

import { APP_NAME } from '@/constants/sources';
import { APP_VERSION } from '@/constants/version';

const FIXED_HEADERS = {
  // By default OkHttp requests gzip, which hides sizes and offsets, and keeps a disk cache.
  'accept-encoding': 'identity',
  'cache-control': 'no-store',
  // Some hosts answer 403 or 406 to OkHttp's own User-Agent, or to a request with no Accept.
  'user-agent': `${APP_NAME}/${APP_VERSION}`,
  accept: '*/*',
};

/** Lower-cases the names in `headers`, because OkHttp would send both spellings of a name. */
export function buildRequestHeaders(headers: Record<string, string>): Record<string, string> {
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  return { ...Object.fromEntries(entries), ...FIXED_HEADERS };
}

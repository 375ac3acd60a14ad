/** OkHttp would otherwise ask for gzip, which hides sizes and offsets, and keep a disk cache. */
const ALWAYS = { 'accept-encoding': 'identity', 'cache-control': 'no-store' };

/** Names go into lower case, or one that is spelt in two ways would be sent twice. */
export function requestHeaders(headers: Record<string, string>): Record<string, string> {
  const own = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  return { ...Object.fromEntries(own), ...ALWAYS };
}

import type { IncomingMessage } from 'node:http';

const hostsOf = ({ socket }: IncomingMessage) =>
  ['localhost', '127.0.0.1'].map((name) => new URL(`http://${name}:${socket.localPort}`).host);

/** False for another site's script, and for a site that points its own name at loopback. */
export function mayAnswer(request: IncomingMessage): boolean {
  const { host = '', origin, upgrade } = request.headers;
  const hosts = hostsOf(request);
  if (!hosts.includes(host)) return false;
  if (origin !== undefined || upgrade) return hosts.some((own) => origin === `http://${own}`);
  return true;
}

/** Whether another origin's page embeds this request, as an image, a script or a frame. */
export function isEmbeddedElsewhere({ headers }: IncomingMessage): boolean {
  const foreign = ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']));
  return foreign && headers['sec-fetch-dest'] !== 'document';
}

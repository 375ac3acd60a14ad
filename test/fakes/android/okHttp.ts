import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import type { TLSSocket } from 'node:tls';
import { device } from './device';

const LOOPBACK = ['127.0.0.1', 'localhost'];
const REDIRECTS = [300, 301, 302, 303, 307, 308];
const MAX_FOLLOW_UPS = 20;
const UNTRUSTED =
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.';

export interface Call {
  url: string;
  method: string;
  /** A name that comes twice is sent twice. */
  headers: [name: string, value: string][];
  followRedirects: boolean;
  signal: AbortSignal;
}

export const hasHeader = (headers: Call['headers'], wanted: string) =>
  headers.some(([name]) => name.toLowerCase() === wanted);

function send({ url, method, headers, signal }: Call): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const { protocol, hostname } = new URL(url);
    if (protocol !== 'https:') throw new Error(`CLEARTEXT communication to ${hostname} refused`);
    if (device.connection === 'offline' || !LOOPBACK.includes(hostname)) {
      throw new Error(`Unable to resolve host "${hostname}": No address associated with hostname`);
    }
    const request = https.request(url, { method, signal, ca: device.trusted, agent: false });
    headers.forEach(([name, value]) => request.appendHeader(name, value));
    if (!hasHeader(headers, 'user-agent')) request.setHeader('User-Agent', 'okhttp/4');
    device.sockets.add(request);
    request.on('close', () => device.sockets.delete(request));
    request.on('error', () => {
      const untrusted = (request.socket as TLSSocket | null)?.authorizationError;
      reject(new Error(untrusted ? UNTRUSTED : `unexpected end of stream on ${url}`));
    });
    request.on('response', resolve).end();
  });
}

/** Settles when the headers are in. Its errors have OkHttp's wording, URL included. */
export async function execute(call: Call, followUps = 0): Promise<IncomingMessage> {
  const response = await send(call);
  const { location } = response.headers;
  if (!call.followRedirects || !location || !REDIRECTS.includes(response.statusCode!)) {
    return response;
  }
  response.destroy();
  if (followUps === MAX_FOLLOW_UPS) throw new Error('Too many follow-up requests: 21');
  return execute({ ...call, url: new URL(location, call.url).href }, followUps + 1);
}

export const cutSockets = () => device.sockets.forEach((request) => request.destroy());

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { unescape } from 'node:querystring';
import { generate } from 'selfsigned';
import { createRoute, type Route } from './route';
import type { LoggedRequest, SampleServer } from './types';

const HOST = '127.0.0.1';
const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** An HTTPS server on a free loopback port, with a certificate that only its `ca` vouches for. */
export async function startSampleServer(): Promise<SampleServer> {
  const { private: key, cert } = await makeCertificate();
  const routes = new Map<string, Route>();
  const requests: LoggedRequest[] = [];

  const server = createServer({ key, cert }, (request, response) => {
    const { method = '', url: target = '', headers } = request;
    const logged = { method, target, headers, bytesSent: 0, closed: false };
    requests.push(logged);
    response.on('close', () => (logged.closed = true));

    const route = routes.get(pathOf(target));
    if (route) void route.respond(request, response, logged);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, HOST), 'listening');
  const origin = `https://${HOST}:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    ca: cert,
    requests,
    serve(target, habits) {
      const route = createRoute(origin + target, pathOf(target), habits);
      routes.set(pathOf(target), route);
      return route.file;
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

// Decoded, because clients differ in which characters they escape.
const pathOf = (target: string) => unescape(target.replace(/[?#].*/, ''));

function makeCertificate() {
  const altNames = [
    { type: DNS_NAME, value: 'localhost' } as const,
    { type: IP_ADDRESS, ip: HOST } as const,
  ];
  // Trust stores look a certificate up by its name, so two servers must not share one.
  return generate([{ name: 'commonName', value: `Amberkeep samples ${randomUUID()}` }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'subjectAltName', altNames },
    ],
  });
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import express, { type RequestHandler } from 'express';
import { WebSocketServer } from 'ws';
import type { LinkProvider } from '@/ports';
import { REPLACED, SOCKET_PATH, type AdNetwork } from '../bridge';
import type { NodePhone } from '../phone';
import type { SampleLink } from '../sampleServer';
import { isEmbeddedElsewhere, mayAnswer } from './guard';
import { mediaRoutes } from './media';
import { createPanelCalls } from './panel';
import { openSession, type Session } from './session';

export interface DevServerOptions {
  phone: NodePhone;
  /** Serves the page itself: a proxy to Metro, or a static export. */
  site: RequestHandler & { upgrade?(request: IncomingMessage, socket: Socket, head: Buffer): void };
  /** A free one by default. */
  port?: number;
  sampleLinks?: SampleLink[];
  linkProvider?: LinkProvider;
  ads?: AdNetwork;
}

const refuseIf =
  (refused: (request: IncomingMessage) => boolean): RequestHandler =>
  (request, response, next) =>
    refused(request) ? void response.sendStatus(403) : next();

/** Puts a Node phone within reach of the dev page, on loopback. */
export async function startDevServer({
  phone,
  site,
  port = 0,
  sampleLinks = [],
  linkProvider = phone.ports.linkProvider,
  ads = { load: async () => 'banner' },
}: DevServerOptions) {
  const mediaKey = randomUUID();
  const panel = createPanelCalls(phone, sampleLinks);
  const sockets = new WebSocketServer({ noServer: true });
  let session: Session | undefined;
  const drawFrame = async (url: string) => (await session?.page.drawFrame(url)) ?? null;

  const server = createServer(
    express()
      .use(refuseIf((request) => !mayAnswer(request)))
      .use(mediaRoutes({ phone, mediaKey, drawFrame }))
      .use(refuseIf(isEmbeddedElsewhere))
      .use(site),
  );

  server.on('upgrade', (request, socket: Socket, head) => {
    socket.on('error', () => socket.destroy());
    if (!mayAnswer(request)) return void socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    if (request.url !== SOCKET_PATH) {
      return site.upgrade ? site.upgrade(request, socket, head) : void socket.destroy();
    }
    sockets.handleUpgrade(request, socket, head, (opened) => {
      // Two copies of the app on one store would overwrite each other's records.
      session?.end(REPLACED);
      session = openSession(opened, { phone, linkProvider, ads, panel, mediaKey });
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    /** False when nothing handled it, and Android would leave the app. */
    pressBack: async () => (await session?.page.pressBack()) ?? false,
    breakRender: async () => (await session?.page.breakRender()) ?? false,
    runBackgroundTask: async () => session?.page.runBackgroundTask(),
    /** Cuts the running page off from the phone. */
    killApp: () => session?.end(),
    async close() {
      session?.end();
      sockets.clients.forEach((client) => client.terminate());
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

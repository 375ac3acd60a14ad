import fs from 'node:fs';
import type { ClientRequest, IncomingMessage } from 'node:http';
import https from 'node:https';
import tls from 'node:tls';
import { KIB, MINUTE_MS } from '@/constants/limits';
import { PortError, type Connection, type ConnectionPort, type HttpRequest } from '@/ports';
import { createListeners } from './listeners';

export type ConnectionMode = 'offline' | 'mobile' | 'wifi';

// Both are OkHttp's.
const IDLE_LIMIT_MS = MINUTE_MS;
const MAX_HEADER_BYTES = 256 * KIB;

function trustStore(extraCa: string[]): tls.SecureContext {
  // Naming any certificate replaces Node's own, those of this setting included.
  const file = process.env.NODE_EXTRA_CA_CERTS;
  const fromSetting = file && fs.existsSync(file) ? [fs.readFileSync(file, 'utf8')] : [];
  return tls.createSecureContext({ ca: [...tls.rootCertificates, ...fromSetting, ...extraCa] });
}

function toNetworkError(error: NodeJS.ErrnoException, request: ClientRequest): PortError {
  if (error.name === 'AbortError') return new PortError('aborted');
  if (error.syscall === 'getaddrinfo') return new PortError('host-not-found');
  const untrusted = (request.socket as tls.TLSSocket | null)?.authorizationError;
  return new PortError(untrusted ? 'certificate' : 'connection');
}

export type Radio = ReturnType<typeof createRadio>;

/** The phone's connection, and every request that goes over it. */
export function createRadio(extraCa: string[]) {
  const trusted = [...extraCa];
  const live = new Set<ClientRequest>();
  const listeners = createListeners<Connection>();
  let secureContext: tls.SecureContext | undefined;
  let mode: ConnectionMode = 'wifi';

  const state = () => ({ online: mode !== 'offline', wifi: mode === 'wifi' });
  const port: ConnectionPort = { current: async () => state(), subscribe: listeners.subscribe };
  const cutSockets = () => live.forEach((request) => request.destroy(new Error('cut')));

  /** One hop. `read` is called as the headers arrive, and the socket closes once it settles. */
  function exchange<Result>(
    method: 'HEAD' | 'GET',
    { url, headers, signal }: HttpRequest,
    read: (response: IncomingMessage) => Promise<Result>,
  ): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      if (signal.aborted) throw new PortError('aborted');
      if (mode === 'offline') throw new PortError('host-not-found');
      if (new URL(url).protocol !== 'https:') throw new PortError('connection');
      secureContext ??= trustStore(trusted);
      const request = https.request(url, {
        method,
        headers: { ...headers, 'accept-encoding': 'identity', 'cache-control': 'no-store' },
        signal,
        agent: new https.Agent({ secureContext, rejectUnauthorized: true }),
        timeout: IDLE_LIMIT_MS,
        maxHeaderSize: MAX_HEADER_BYTES,
      });
      let answer: IncomingMessage | undefined;
      live.add(request);
      request.on('close', () => live.delete(request));
      request.on('timeout', () => request.destroy(new Error('idle')));
      request.on('error', (error) => {
        if (answer) answer.destroy(error);
        else reject(toNetworkError(error, request));
      });
      request.on('response', (response) => {
        answer = response;
        resolve(read(response).finally(() => request.destroy()));
      });
      request.end();
    }).catch((error) => {
      if (signal.aborted) throw new PortError('aborted');
      throw error instanceof PortError ? error : new PortError('unknown');
    });
  }

  return {
    port,
    exchange,
    controls: {
      connection: () => mode,
      /** Going offline cuts the live sockets. */
      setConnection(next: ConnectionMode) {
        if (next === mode) return;
        mode = next;
        if (mode === 'offline') cutSockets();
        listeners.emit(state());
      },
      /** Drops every request while the phone stays online. */
      cutSockets,
      openSockets: () => live.size,
      trust(certificate: string) {
        trusted.push(certificate);
        secureContext = undefined;
      },
    },
  };
}

/** Node reads a header as Latin-1, and OkHttp as UTF-8. */
export const asUtf8 = (header: string) => Buffer.from(header, 'latin1').toString();

/** Rejects with `connection` if the body is cut, or with whatever `take` throws. */
export function readBody(response: IncomingMessage, take: (chunk: Buffer) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    response.on('data', (chunk: Buffer) => {
      try {
        if (!response.destroyed) take(chunk);
      } catch (error) {
        reject(error);
        response.destroy();
      }
    });
    response.on('end', resolve);
    response.on('close', () => reject(new PortError('connection')));
  });
}

import { EventEmitter, once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { planAnswer, type Answer } from './answer';
import type { Habits, LoggedRequest, ServedFile } from './types';

const CHUNK_BYTES = 64 * 1024;
const CHUNKS_PER_SECOND = 10;

export interface Route {
  file: ServedFile;
  respond(request: IncomingMessage, response: ServerResponse, logged: LoggedRequest): Promise<void>;
}

export function createRoute(url: string, path: string, initialHabits: Habits): Route {
  const standing = { ...initialHabits };
  const requests: LoggedRequest[] = [];
  const open = new Set<ServerResponse>();
  const releases = new EventEmitter().setMaxListeners(0);

  function habitsFor(request: LoggedRequest): Habits {
    if (standing.expiresAfter === 0) return { status: 410 };
    if (standing.expiresAfter && request.method === 'GET') standing.expiresAfter -= 1;
    return standing.when?.(request) || {};
  }

  async function send(response: ServerResponse, answer: Answer, own: Habits, log: LoggedRequest) {
    for (let at = answer.start; at < answer.end && !log.closed;) {
      const { holdAt, cutAt, cutTimes = Infinity, bytesPerSecond } = { ...standing, ...own };
      if (at === holdAt) {
        await once(releases, 'release');
        continue;
      }
      if (at === cutAt && cutTimes > 0) {
        standing.cutTimes &&= standing.cutTimes - 1;
        response.socket?.end();
        return;
      }
      const step = bytesPerSecond ? Math.ceil(bytesPerSecond / CHUNKS_PER_SECOND) : CHUNK_BYTES;
      const stops = [holdAt ?? 0, cutAt ?? 0].filter((stop) => stop > at);
      const chunk = Buffer.alloc(Math.min(answer.end, at + step, ...stops) - at);
      chunk.set(answer.content.subarray(at, at + chunk.length));
      at += chunk.length;
      log.bytesSent += chunk.length;
      await new Promise((written) => response.write(chunk, written));
      if (bytesPerSecond) await sleep((1000 * chunk.length) / bytesPerSecond);
    }
    response.end();
  }

  return {
    async respond(request, response, logged) {
      requests.push(logged);
      open.add(response);
      response.on('close', () => open.delete(response));

      const own = habitsFor(logged);
      const habits = { ...standing, ...own };
      if (habits.handler) return habits.handler(request, response);
      if (habits.silent) return;

      const answer = planAnswer(path, logged, habits);
      for (const [name, value] of Object.entries(answer.headers)) response.setHeader(name, value);
      response.writeHead(answer.status).flushHeaders();
      await send(response, answer, own, logged);
    },
    file: {
      url,
      requests,
      change: (habits) => void Object.assign(standing, habits),
      release(nextHoldAt) {
        standing.holdAt = nextHoldAt;
        releases.emit('release');
      },
      cut: () => open.forEach((response) => response.destroy()),
      bytesSent: () => requests.reduce((sum, request) => sum + request.bytesSent, 0),
    },
  };
}

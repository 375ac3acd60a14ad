import fs from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { PortError, type TransferPort, type TransferRequest } from '@/ports';
import { makeParent, toFileError, type Disk } from './disk';
import { asUtf8, readBody, type Radio } from './radio';

const REDIRECTS = [300, 301, 302, 303, 307, 308];
const MAX_REDIRECTS = 20;
const PROGRESS_EVERY_MS = 100;

function javaRejects(url: string): boolean {
  const path = /^[^/]*\/\/[^/?#]*([^?#]*)/.exec(url)?.[1] ?? '';
  return /[\s\p{Cc}"<>\\^`{|}]|%(?![\da-f]{2})|#.*#/iu.test(url) || /[[\]]/.test(path);
}

/** Behaves as expo-file-system's FileSystemDownloadTask.kt does, traps included. */
export function createTransfer(disk: Disk, { exchange }: Radio): TransferPort {
  async function write(response: IncomingMessage, { to, offset, onProgress }: TransferRequest) {
    let done = response.statusCode === 206 ? offset : 0;
    const length = response.headers['content-length'];
    const total = length === undefined ? null : done + Number(length);
    let reportedAt = -Infinity;

    const file = disk.resolvePrivate(to);
    makeParent(file);
    fs.appendFileSync(file, '');
    // An offset past the end pads the file with zeros.
    fs.truncateSync(file, done);
    const descriptor = fs.openSync(file, 'a');
    try {
      await readBody(response, (chunk) => {
        const fits = chunk.subarray(0, disk.freeBytes());
        fs.writeFileSync(descriptor, fits);
        if (fits.length < chunk.length) throw new PortError('no-space');
        done += chunk.length;
        if (done !== total && performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
        reportedAt = performance.now();
        onProgress(done, total);
      });
    } catch (error) {
      throw toFileError(error);
    } finally {
      fs.closeSync(descriptor);
    }
    onProgress(done, done);
  }

  /** Gives where to go next, or null once the body is written. */
  function hop(request: TransferRequest): Promise<string | null> {
    return exchange('GET', request, async (response) => {
      const { statusCode: status = 0, headers } = response;
      const location = asUtf8(headers.location ?? '');
      if (REDIRECTS.includes(status) && location && URL.canParse(location, request.url)) {
        return new URL(location, request.url).href;
      }
      if (status < 200 || status > 299) throw new PortError('http-status', status);
      await write(response, request);
      return null;
    });
  }

  return {
    async run(request) {
      if (javaRejects(request.url)) throw new PortError('unknown');
      const headers = { ...request.headers };
      if (request.offset > 0) headers.range = `bytes=${request.offset}-`;
      try {
        let url: string | null = request.url;
        for (let redirects = 0; url !== null; redirects++) {
          if (redirects > MAX_REDIRECTS) throw new PortError('connection');
          url = await hop({ ...request, url, headers });
        }
        return 'ended';
      } catch (error) {
        if (request.signal.aborted) return 'stopped';
        throw error;
      }
    },
  };
}

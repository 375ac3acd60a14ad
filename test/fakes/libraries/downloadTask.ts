// expo-file-system: FileSystemDownloadTask.kt under NetworkTasks.ts
import fs from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { posix } from 'node:path';
import { awaited } from '../android/calls';
import { device } from '../android/device';
import { makeFolders, onDisk, parseJavaUri, statOf, takeSpace } from '../android/disk';
import { execute, hasHeader } from '../android/okHttp';
import { File } from './paths';

const PROGRESS_EVERY_MS = 100;

interface Options {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(progress: { bytesWritten: number; totalBytes: number }): void;
}

const never = () => new Promise<never>(() => {});

export class DownloadTask {
  state = 'idle';
  private offset = 0;
  private asked: 'pause' | 'cancel' | null = null;
  private call: AbortController | undefined;
  private reportedAt = -Infinity;

  constructor(
    private url: string,
    private destination: File,
    private options: Options = {},
  ) {
    device.seen.unreleasedDownloads += 1;
  }

  static fromSavable(
    saved: { url: string; fileUri: string; resumeData: string },
    options?: Options,
  ) {
    const task = new DownloadTask(saved.url, new File(saved.fileUri), options);
    return Object.assign(task, { state: 'paused', offset: Number(saved.resumeData) });
  }

  downloadAsync = () => this.run('idle');
  resumeAsync = () => this.run('paused');

  pause() {
    this.expect('active');
    this.asked = 'pause';
    this.call?.abort();
  }

  cancel() {
    this.state = 'cancelled';
    this.asked = 'cancel';
    this.call?.abort();
  }

  release() {
    device.seen.unreleasedDownloads -= 1;
    this.call?.abort();
  }

  private expect(state: string) {
    if (this.state !== state) throw new Error(`Cannot do that in state "${this.state}"`);
  }

  private async run(from: 'idle' | 'paused') {
    this.expect(from);
    this.state = 'active';
    this.options.signal?.addEventListener('abort', () => this.cancel());
    const size = await awaited('DownloadTask.start', () => this.download(from === 'paused')).catch(
      (error) => {
        this.state = 'error';
        throw error;
      },
    );
    this.state = size === null ? 'paused' : 'completed';
    if (size) this.options.onProgress?.({ bytesWritten: size, totalBytes: size });
    return size === null ? null : this.destination;
  }

  private async download(resuming: boolean): Promise<number | null> {
    // This is what loses a pause that came first.
    this.asked = null;
    parseJavaUri(this.url.replace(/%[\da-f]{2}/gi, ''));
    const path = parseJavaUri(this.destination.uri);
    const headers = Object.entries(this.options.headers ?? {});
    if (resuming) headers.unshift(['Range', `bytes=${this.offset}-`]);
    else if (!hasHeader(headers, 'accept-encoding')) headers.push(['Accept-Encoding', 'gzip']);

    const { signal } = (this.call = new AbortController());
    const { url } = this;
    let response: IncomingMessage | undefined;
    try {
      response = await execute({ url, method: 'GET', headers, followRedirects: true, signal });
      await this.write(response, path);
      return statOf(path)!.size;
    } catch (error) {
      if (this.asked === 'pause') return null;
      // The read loop returns without settling when it is the first to notice a cancel.
      if (this.asked === 'cancel' && response) return never();
      throw new Error(`Unable to download a file: ${(error as Error).message}`);
    } finally {
      response?.destroy();
    }
  }

  private async write(response: IncomingMessage, path: string) {
    const status = response.statusCode!;
    if (status < 200 || status > 299) throw new Error(`Unable to download a file: HTTP ${status}`);
    let written = status === 206 ? this.offset : 0;
    const length = response.headers['content-length'];
    const total = length === undefined ? -1 : written + Number(length);

    makeFolders(posix.dirname(path));
    const descriptor = fs.openSync(onDisk(path), 'a');
    try {
      fs.ftruncateSync(descriptor, written);
      for await (const chunk of response) {
        takeSpace(chunk.length);
        fs.writeFileSync(descriptor, chunk);
        this.report((written += chunk.length), total);
      }
    } finally {
      fs.closeSync(descriptor);
    }
    this.report(written, written);
  }

  private report(bytesWritten: number, totalBytes: number) {
    const now = performance.now();
    if (now - this.reportedAt < PROGRESS_EVERY_MS && bytesWritten !== totalBytes) return;
    this.reportedAt = now;
    setImmediate(() => {
      if (this.state === 'active') this.options.onProgress?.({ bytesWritten, totalBytes });
    });
  }
}

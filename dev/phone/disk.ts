import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { GIB } from '@/constants/limits';
import { PortError, type PortErrorCode, type PrivatePath } from '@/ports';
import { APP_FOLDER, RECORDS_FOLDER } from './layout';

const ROOMY_BYTES = 48 * GIB;

const FILE_ERRORS: Record<string, PortErrorCode> = {
  ENOENT: 'not-found',
  ENOTDIR: 'not-found',
  ENOSPC: 'no-space',
};

export function toFileError(error: unknown): PortError {
  if (error instanceof PortError) return error;
  return new PortError(FILE_ERRORS[(error as NodeJS.ErrnoException).code ?? ''] ?? 'unknown');
}

/** Makes every call of a port reject with a `PortError`. */
export function withFileErrors<Port extends object>(port: Port): Port {
  const calls = Object.entries(port).map(([name, call]) => [
    name,
    (...args: unknown[]) =>
      call(...args).catch((error: unknown) => Promise.reject(toFileError(error))),
  ]);
  return Object.fromEntries(calls);
}

export function plainName(name: string): string {
  if (/^\.{0,2}$|[/\\\0]/.test(name)) throw new PortError('outside-app-folders');
  return name;
}

export const statOf = (file: string) => fs.statSync(file, { throwIfNoEntry: false });

export const namesIn = (folder: string) =>
  statOf(folder)?.isDirectory() ? fs.readdirSync(folder) : [];

export const makeParent = (file: string) => fs.mkdirSync(path.dirname(file), { recursive: true });

export function writeWhole(file: string, text: string) {
  makeParent(file);
  fs.writeFileSync(`${file}.new`, text);
  fs.renameSync(`${file}.new`, file);
}

export async function md5Of(file: string): Promise<string> {
  const hash = createHash('md5');
  for await (const chunk of fs.createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

const contains = (folder: string, file: string) => (file + path.sep).startsWith(folder + path.sep);

/** Follows links in the part of a path that exists. A dangling one throws. */
function followLinks(file: string): string {
  if (fs.lstatSync(file, { throwIfNoEntry: false })) return fs.realpathSync.native(file);
  return path.join(followLinks(path.dirname(file)), path.basename(file));
}

export type Disk = ReturnType<typeof createDisk>;

/** The phone's storage. Every path that a port touches comes from here. */
export function createDisk(dir: string) {
  fs.mkdirSync(dir, { recursive: true });
  const root = fs.realpathSync.native(dir);
  let capacity: number | null = null;

  function resolve(...segments: string[]): string {
    const file = followLinks(path.join(root, ...segments));
    if (!contains(root, file)) throw new PortError('outside-app-folders');
    return file;
  }

  // Records are left out, so that a test can set the free space to the byte.
  function usedBytes(file: string): number {
    const stats = fs.lstatSync(file, { throwIfNoEntry: false });
    if (!stats || file === path.join(root, RECORDS_FOLDER)) return 0;
    if (!stats.isDirectory()) return stats.size;
    return namesIn(file).reduce((sum, name) => sum + usedBytes(path.join(file, name)), 0);
  }

  const freeBytes = () =>
    capacity === null ? ROOMY_BYTES : Math.max(0, capacity - usedBytes(root));

  return {
    resolve,
    resolveShared(relative: string): string {
      const file = resolve(relative);
      if (contains(path.join(root, APP_FOLDER), file)) throw new PortError('not-found');
      return file;
    },
    resolvePrivate(place: PrivatePath): string {
      if (!['cache', 'documents'].includes(place[0])) throw new PortError('outside-app-folders');
      return resolve(APP_FOLDER, ...place.map(plainName));
    },
    async copy(from: string, to: string) {
      const source = statOf(from);
      if (!source?.isFile()) throw new PortError('not-found');
      if (source.size > freeBytes()) throw new PortError('no-space');
      makeParent(to);
      await fs.promises.copyFile(from, to);
    },
    freeBytes,
    setFreeBytes(bytes: number | null) {
      capacity = bytes === null ? null : usedBytes(root) + bytes;
    },
  };
}

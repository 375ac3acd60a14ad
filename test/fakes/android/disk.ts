import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { device } from './device';

export const SHARED = '/storage/emulated/0';
export const CACHE = '/data/user/0/app.amberkeep/cache';
export const DOCUMENTS = '/data/user/0/app.amberkeep/files';

const MOUNTS = Object.entries({
  [SHARED]: '',
  [CACHE]: '.app/cache',
  [DOCUMENTS]: '.app/documents',
});

export const isUnder = (folder: string, file: string) => `${file}/`.startsWith(`${folder}/`);

/** Where a path on the phone lies on this computer. */
export function onDisk(phonePath: string): string {
  const plain = path.posix.normalize(phonePath);
  const [mount, folder] = MOUNTS.find(([mount]) => isUnder(mount, plain)) ?? ['', '.elsewhere'];
  return path.join(device.dir, folder, plain.slice(mount.length));
}

export const statOf = (phonePath: string | null) =>
  phonePath === null ? undefined : fs.statSync(onDisk(phonePath), { throwIfNoEntry: false });

/** `android.net.Uri.fromFile` */
export const fileUriOf = (phonePath: string) =>
  `file://${phonePath.split('/').map(encodeURIComponent).join('/')}`;

/** `java.net.URI`, which is stricter than a browser. Gives the decoded path. */
export function parseJavaUri(uri: string): string {
  const rawPath = /^[^/]*\/\/[^/?#]*([^?#]*)/.exec(uri)?.[1] ?? '';
  if (/[\s"<>\\^`{|}]|%(?![\da-f]{2})/i.test(uri) || /[[\]]/.test(rawPath)) {
    throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  }
  return decodeURIComponent(rawPath).replace(/\/$/, '');
}

export function takeSpace(bytes: number) {
  if (bytes > device.freeBytes) {
    throw new Error('java.io.IOException: write failed: ENOSPC (No space left on device)');
  }
  device.freeBytes -= bytes;
}

/** A copy that runs out of space leaves its target behind. */
export async function copyBytes(from: string, to: string) {
  const { size } = fs.statSync(onDisk(from));
  fs.writeFileSync(onDisk(to), '');
  takeSpace(size);
  await fs.promises.copyFile(onDisk(from), onDisk(to));
}

export function erase(phonePath: string) {
  const stats = statOf(phonePath);
  if (stats?.isDirectory()) {
    fs.readdirSync(onDisk(phonePath)).forEach((name) => erase(`${phonePath}/${name}`));
  } else {
    device.freeBytes += stats?.size ?? 0;
  }
  fs.rmSync(onDisk(phonePath), { recursive: true, force: true });
}

export const makeFolders = (phonePath: string) =>
  void fs.mkdirSync(onDisk(phonePath), { recursive: true });

export async function md5Of(phonePath: string): Promise<string> {
  const hash = fs.createReadStream(onDisk(phonePath)).pipe(createHash('md5').setEncoding('hex'));
  return (await hash.toArray()).join('');
}

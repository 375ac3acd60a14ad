import fs from 'node:fs';
import path from 'node:path';
import { afterAll, expect, onTestFinished } from 'vitest';
import { mediaTypeOfName } from '@/models/mediaType';
import { PortError, type PortErrorCode, type PrivatePath } from '@/ports';
import { startSampleServer } from '../../dev/sampleServer';
import { STANDARD_FOLDER, createTestPhone, documentUriOf } from '../support/phone';
import { startAndroidPhone } from './androidPhone';

function startDevPhone(extraCa: string[] = []) {
  const phone = createTestPhone({ extraCa });
  onTestFinished(phone.dispose);
  const galleryApp = { delete: (uri: string) => fs.rmSync(phone.controls.fileOf(uri)) };
  return { ...phone, galleryApp };
}

/** Every test directly in this folder runs on both. */
export const PHONES = [
  { name: 'the dev phone', start: startDevPhone },
  { name: 'the Android adapters', start: (extraCa?: string[]) => startAndroidPhone({}, extraCa) },
];

export type Phone = ReturnType<(typeof PHONES)[number]['start']>;

/** For `vi.waitFor`, whose own second is too short on a busy computer. */
export const WAIT = { timeout: 30_000, interval: 5 };

export async function startServerForFile() {
  const server = await startSampleServer();
  afterAll(server.close);
  return server;
}

/** Puts a file in a granted Statuses folder. */
export function putStatus(phone: Phone, name: string, bytes: Uint8Array | string) {
  const file = path.join(phone.dir, STANDARD_FOLDER, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  const folderUri = phone.controls.grant(STANDARD_FOLDER);
  return { file, folderUri, uri: documentUriOf(STANDARD_FOLDER, name) };
}

export async function putPrivate(phone: Phone, place: PrivatePath, bytes: Uint8Array | string) {
  await phone.ports.files.copyIn(putStatus(phone, 'source.bin', bytes).uri, place);
  return place;
}

export async function save(phone: Phone, name: string, bytes: Uint8Array | string = name) {
  const staged = await putPrivate(phone, ['cache', 'staged', name], bytes);
  return phone.ports.gallery.add(staged, mediaTypeOfName(name)!.kind);
}

export const readPrivate = (phone: Phone, place: PrivatePath) =>
  fs.readFileSync(path.join(phone.dir, '.app', ...place));

/** The text of every file under Pictures and Movies, by its path. */
export function galleryOnDisk({ dir }: Phone): Record<string, string> {
  const files = fs
    .readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(Pictures|Movies)/.test(file) && path.extname(file));
  return Object.fromEntries(
    files.map((file) => [
      file.replaceAll(path.sep, '/'),
      fs.readFileSync(path.join(dir, file), 'utf8'),
    ]),
  );
}

/** The error must hold the code and nothing else, since native text can name a file or a link. */
export async function expectCode(call: Promise<unknown>, code: PortErrorCode, status?: number) {
  await expect(call).rejects.toStrictEqual(new PortError(code, status));
  await expect(call).rejects.not.toHaveProperty('cause');
}

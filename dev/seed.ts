import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import type { MediaKind } from '@/models/media';
import { statusFolderOf } from './phone';
import { scannedKind } from './phone/uris';

export const SAMPLES_FOLDER = path.join(__dirname, 'samples');

const NEWEST_MS = 4 * MINUTE_MS;
const SPREAD_MS = 23 * HOUR_MS;

/** The paths of the sample photos or videos. */
export const samplesOf = (kind: MediaKind) =>
  fs
    .readdirSync(SAMPLES_FOLDER)
    .filter((name) => scannedKind(name) === kind)
    .map((name) => path.join(SAMPLES_FOLDER, name));

/** Copies a sample into a Statuses folder on disk, named as WhatsApp would name it. */
export function postStatus(folder: string, sample: string, ageMs: number) {
  const file = path.join(folder, randomBytes(16).toString('hex') + path.extname(sample));
  const time = new Date(Date.now() - ageMs);
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, '.nomedia'), '', { flag: 'a' });
  fs.copyFileSync(sample, file);
  fs.utimesSync(file, time, time);
}

/** Posts every `stride`-th photo and video, spread over the past day. */
export function fillStatuses(folder: string, stride: number) {
  for (const kind of ['image', 'video'] as const) {
    const chosen = samplesOf(kind).filter((_, index) => (index + 1) % stride === 0);
    chosen.forEach((sample, index) =>
      postStatus(folder, sample, NEWEST_MS + SPREAD_MS * (index / chosen.length) ** 2),
    );
  }
}

/** Lays out a new phone: statuses for both editions, and a camera folder to pick by mistake. */
export function seedPhone(dir: string) {
  fillStatuses(path.join(dir, statusFolderOf('standard')), 1);
  fillStatuses(path.join(dir, statusFolderOf('business')), 3);
  for (const folder of ['DCIM/Camera', 'Documents', 'Download', 'Movies', 'Pictures']) {
    fs.mkdirSync(path.join(dir, folder), { recursive: true });
  }
  fs.copyFileSync(samplesOf('image')[0]!, path.join(dir, 'DCIM/Camera/IMG_0001.jpg'));
}

import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import type { MediaKind } from '@/models/media';
import { samplesOf } from '../../../dev/seed';

// An MP4 `free` box of 16 bytes. JPEG decoders ignore it too, since it follows the picture.
const PADDING_HEADER = Buffer.from('\0\0\0\x10free', 'latin1');

/** A real photo or video, with bytes that no other call gives. */
export function sampleBytes(kind: MediaKind, index = 0): Buffer {
  const samples = samplesOf(kind);
  const sample = fs.readFileSync(samples[index % samples.length]!);
  return Buffer.concat([sample, PADDING_HEADER, randomBytes(8)]);
}

export function samplesInTurn() {
  const used = { image: 0, video: 0 };
  return (kind: MediaKind) => sampleBytes(kind, used[kind]++);
}

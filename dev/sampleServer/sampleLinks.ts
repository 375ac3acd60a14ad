import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Habits, SampleServer } from './types';

const MIB = 1024 * 1024;

export interface SampleLink {
  label: string;
  url: string;
}

/** Serves a link for each thing worth trying by hand, made from the files in `samplesFolder`. */
export async function serveSampleLinks(
  server: SampleServer,
  samplesFolder: string,
): Promise<SampleLink[]> {
  const photo = await readSample(samplesFolder, '.jpg');
  const video = await readSample(samplesFolder, '.mp4');
  const slow = (mebibytes: number) => ({ ...padded(video, mebibytes * MIB), bytesPerSecond: MIB });

  const links: [label: string, path: string, habits: Habits][] = [
    ['Photo', '/postcard.jpg', { body: photo }],
    ['Short video', '/short%20clip.mp4', { body: video }],
    ['Large, slow video', '/long-weekend.mp4', slow(48)],
    ['Video that cannot be paused', '/one-take.mp4', { ...slow(20), ranges: 'none' }],
    ['Video of unknown size', '/live-set.mp4', { ...slow(16), ranges: 'none', noLength: true }],
    ['Connection drops twice', '/ferry.mp4', { ...slow(12), cutAt: 4 * MIB, cutTimes: 2 }],
    ['Link that expires midway', '/expiring/concert.mp4', { ...slow(14), ...expiresAt(5 * MIB) }],
    ['New link for the expired one', '/fresh/concert.mp4', slow(14)],
    ['Redirect to the photo', '/s/x7Gq', { redirectTo: '/postcard.jpg' }],
    ['Web page', '/album.html', { body: '<!doctype html><title>Album</title>' }],
    ['Sign-in page posing as a video', '/members.mp4', { body: '<!doctype html><h1>Sign in</h1>' }],
    ['Missing file', '/gone.jpg', { status: 404 }],
    ['Video over 2 GB', '/whole-season.mp4', padded(video, 3072 * MIB)],
    ['Server that never answers', '/silence.mp4', { silent: true }],
  ];
  return links.map(([label, path, habits]) => ({ label, url: server.serve(path, habits).url }));
}

async function readSample(folder: string, extension: string): Promise<Buffer> {
  const names = await readdir(folder, { recursive: true });
  const name = names.sort().find((candidate) => candidate.endsWith(extension));
  if (!name) throw new Error(`There is no ${extension} sample in ${folder}.`);
  return readFile(join(folder, name));
}

/** Players skip an MP4 `free` box, so the longer video still plays. */
function padded(video: Buffer, size: number): Habits {
  const boxHeader = Buffer.from('....free');
  boxHeader.writeUInt32BE(size - video.length);
  return { body: Buffer.concat([video, boxHeader]), padTo: size };
}

/** Passes every check and start, so that it can be tried again, but refuses to be resumed. */
function expiresAt(byte: number): Habits {
  return {
    cutAt: byte,
    when: ({ headers }) => /^bytes=[1-9]/.test(headers.range ?? '') && { status: 410 },
  };
}

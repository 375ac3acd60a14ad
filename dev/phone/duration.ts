import fs from 'node:fs';

interface Span {
  start: number;
  end: number;
}

function readAt(descriptor: number, position: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  fs.readSync(descriptor, bytes, 0, length, position);
  return bytes;
}

function findBox(descriptor: number, { start, end }: Span, type: string): Span | null {
  for (let at = start; at + 8 <= end;) {
    const header = readAt(descriptor, at, 16);
    const declared = header.readUInt32BE(0);
    const wide = declared === 1;
    const size = wide ? Number(header.readBigUInt64BE(8)) : declared || end - at;
    if (size < 8 || at + size > end) return null;
    if (header.toString('latin1', 4, 8) === type) {
      return { start: at + (wide ? 16 : 8), end: at + size };
    }
    at += size;
  }
  return null;
}

/** From the movie header of an MP4, MOV or 3GP file. Null for anything else. */
export function durationMsOf(file: string, size: number): number | null {
  const descriptor = fs.openSync(file, 'r');
  try {
    const movie = findBox(descriptor, { start: 0, end: size }, 'moov');
    const header = movie && findBox(descriptor, movie, 'mvhd');
    if (!header) return null;
    const fields = readAt(descriptor, header.start, 32);
    const [ticksPerSecond, ticks] =
      fields[0] === 1
        ? [fields.readUInt32BE(20), Number(fields.readBigUInt64BE(24))]
        : [fields.readUInt32BE(12), fields.readUInt32BE(16)];
    return ticksPerSecond && ticks ? Math.round((ticks * 1000) / ticksPerSecond) : null;
  } finally {
    fs.closeSync(descriptor);
  }
}

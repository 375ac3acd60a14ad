import { createCipheriv, createHash } from 'node:crypto';

const isoFile = (brand: string) => `\0\0\0\x14ftyp${brand}\0\0\0\0${brand}`;

const LEADING_BYTES = {
  jpeg: '\xff\xd8\xff\xe0\0\x10JFIF\0\x01',
  png: '\x89PNG\r\n\x1a\n',
  gif: 'GIF89a',
  webp: 'RIFF\0\0\0\0WEBPVP8 ',
  mp4: isoFile('isom'),
  mov: isoFile('qt  '),
};

/** Noise that starts as a file of the format does. The same arguments give the same bytes. */
export function mediaBytes(format: keyof typeof LEADING_BYTES, size: number, seed = 1): Buffer {
  const key = createHash('md5').update(String(seed)).digest();
  const bytes = createCipheriv('aes-128-ctr', key, key).update(Buffer.alloc(size));
  bytes.write(LEADING_BYTES[format], 'latin1');
  return bytes;
}

import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { utf8Length } from '@/models/fileName';
import { LEADING_BYTES, nameForType, typeOfBytes } from '@/models/leadingBytes';
import { mediaTypeOfMime } from '@/models/mediaType';

const brand = (name: string) => `\0\0\0\x18ftyp${name}\0\0\0\0`;
const MATROSKA = '\x1a\x45\xdf\xa3\x01\0\0\0';

function verdict(bytes: string | Buffer, declared: string) {
  const type = typeOfBytes(
    typeof bytes === 'string' ? Buffer.from(bytes, 'latin1') : bytes,
    declared,
  );
  return typeof type === 'string' ? type : type.extension;
}

describe('the type of a file', () => {
  it.each([
    ['\xff\xd8\xff\xe1\0\x10Exif', 'image/png', 'jpg'],
    ['\x89PNG\r\n\x1a\n', 'image/jpeg', 'png'],
    ['GIF89a\x01\0', 'video/mp4', 'gif'],
    ['BM6\0\0\0', 'image/bmp', 'bmp'],
    ['II*\0\x08', 'image/tiff', 'tiff'],
    ['RIFF\0\0\0\0AVI LIST', 'video/mp4', 'avi'],
    ['\0\0\x01\xba', 'video/mpeg', 'mpg'],
    [`OggS${'\0'.repeat(24)}fishead\0`, 'video/ogg', 'ogv'],
    [MATROSKA, 'video/webm', 'webm'],
    [MATROSKA, 'video/x-matroska', 'mkv'],
    [`${MATROSKA}\x42\x82\x84webm`, 'video/mp4', 'webm'],
    [brand('isom'), 'image/gif', 'mp4'],
    [brand('XAVC'), 'video/mp4', 'mp4'],
    [brand('M4V '), 'video/x-m4v', 'm4v'],
    [brand('qt  '), 'video/mp4', 'mov'],
    [brand('3gp6'), 'video/mp4', '3gp'],
    [brand('kddi'), 'video/3gpp2', '3g2'],
    [brand('heix'), 'image/jpeg', 'heic'],
    [brand('mif1'), 'image/avif', 'avif'],
    [brand('msf1'), 'image/heic', 'heic'],
    [brand('avif'), 'image/jpeg', 'avif'],
    [brand('MA1B'), 'image/avif', 'avif'],
    ['\0\0\0\x08wide', 'video/quicktime', 'mov'],
    ['\0\0\0\x14pnot', 'video/quicktime', 'mov'],
  ])('that opens with %j and is sent as %s is %s', (bytes, declared, extension) => {
    expect(verdict(bytes, declared)).toBe(extension);
  });

  it.each([
    ['', 'empty-file'],
    ['<!-- edge 4 -->\n<HTML lang="en">', 'web-page'],
    ['<?xml version="1.0"?><Error><Code>AccessDenied</Code>', 'not-media'],
    ['<svg viewBox="0 0 1 1"/>', 'not-media'],
    ['{"error":true}', 'not-media'],
    ['Get free access today', 'not-media'],
    ['BMW media portal: sign in', 'not-media'],
    ['#EXTM3U\n#EXT-X-VERSION:3', 'not-media'],
    ['PK\x03\x04', 'not-media'],
    ['%PDF-1.7\n\x01', 'not-media'],
    ['\0'.repeat(64), 'not-media'],
  ])('that opens with %j is refused as %s', (bytes, problem) => {
    expect(verdict(bytes, 'video/mp4')).toBe(problem);
  });

  it('is right for every sample, whatever the server says', () => {
    const folder = path.join(__dirname, '../../../dev/samples');
    const names = fs.readdirSync(folder, { recursive: true, encoding: 'utf8' });
    const samples = names.filter((name) => /\.(jpg|mp4)$/.test(name));
    expect(samples).not.toEqual([]);
    for (const name of samples) {
      const leading = fs.readFileSync(path.join(folder, name)).subarray(0, LEADING_BYTES);
      expect(`.${verdict(leading, 'image/png')}`).toBe(path.extname(name));
    }
  });
});

describe('the name for a type', () => {
  it('keeps an extension that is already right', () => {
    expect(nameForType('a.b.JPEG', mediaTypeOfMime('image/jpeg')!)).toBe('a.b.JPEG');
  });

  it('still fits with a longer extension', () => {
    const name = nameForType(`${'😀'.repeat(49)}.jpg`, mediaTypeOfMime('image/webp')!);
    expect(name).toBe(`${'😀'.repeat(48)}.webp`);
    expect(utf8Length(name)).toBeLessThanOrEqual(200);
  });
});

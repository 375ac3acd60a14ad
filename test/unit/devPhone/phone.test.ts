import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import { createNodePhone } from '../../../dev/phone';
import { startSampleServer } from '../../../dev/sampleServer';
import { seedPhone } from '../../../dev/seed';
import { BUSINESS_FOLDER, createTestPhone, STANDARD_FOLDER } from '../../support/phone';

function newPhone() {
  const phone = createTestPhone();
  onTestFinished(phone.dispose);
  return phone;
}

function box(type: string, ...contents: Buffer[]) {
  const bytes = Buffer.concat([Buffer.from(`....${type}`), ...contents]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

test('a gallery file keeps its URI through a rename and a spell in the bin', async () => {
  const phone = newPhone();
  const file = phone.addToGallery({ name: 'a.jpg' });
  const [{ uri }] = await phone.ports.gallery.list();
  const binned = path.join(phone.dir, 'binned');

  fs.renameSync(file.path, binned);
  expect(await phone.ports.gallery.size(uri)).toBeNull();
  fs.renameSync(binned, path.join(path.dirname(file.path), 'b.jpg'));
  expect(await phone.ports.gallery.size(uri)).toBe(file.bytes.length);
  expect(await phone.ports.gallery.list()).toMatchObject([{ uri, name: 'b.jpg' }]);
});

test.each([
  ['32-bit', `00000000${'00'.repeat(8)}00000258000005dc`, 2500],
  ['64-bit', `01000000${'00'.repeat(16)}000003e80000000100000000`, 2 ** 32],
  ['blank', '00'.repeat(32), null],
])("a video's duration is read from a %s movie header", async (_, fields, durationMs) => {
  const phone = newPhone();
  const movie = box('moov', box('free'), box('mvhd', Buffer.from(fields, 'hex')));
  phone.addToGallery({ kind: 'video', bytes: Buffer.concat([box('ftyp'), box('mdat'), movie]) });
  expect(await phone.ports.gallery.list()).toMatchObject([{ durationMs }]);
});

test('a change to several keys that is cut short is whole after a restart', async () => {
  const phone = newPhone();
  const rename = fs.renameSync;
  const cut = vi.spyOn(fs, 'renameSync').mockImplementation((from, to) => {
    if (String(to).endsWith('b.json')) throw new Error('killed');
    rename(from, to);
  });
  await expect(phone.ports.keyValue.setMany(Object.entries({ a: '1', b: '2' }))).rejects.toThrow();
  cut.mockRestore();

  const { keyValue } = createNodePhone({ dir: phone.dir }).ports;
  expect([await keyValue.get('a'), await keyValue.get('b')]).toEqual(['1', '2']);
});

test('files use up the free space, and give it back', async () => {
  const { ports, controls, grant, addStatus } = newPhone();
  grant();
  const { uri } = addStatus({ bytes: Buffer.alloc(600) });
  controls.setFreeBytes(1000);

  await ports.files.copyIn(uri, ['cache', 'a.jpg']);
  expect(await ports.files.freeBytes()).toBe(400);
  await expect(ports.gallery.add(['cache', 'a.jpg'], 'image')).rejects.toThrow('no-space');
  await ports.files.remove(['cache', 'a.jpg']);
  expect(await ports.files.freeBytes()).toBe(1000);
});

test('NODE_EXTRA_CA_CERTS is trusted beside the given certificates, and nothing else is', async () => {
  const [given, fromSetting, stranger] = await Promise.all([1, 2, 3].map(startSampleServer));
  [given, fromSetting, stranger].forEach((server) => onTestFinished(server.close));
  const phone = newPhone();
  vi.stubEnv('NODE_EXTRA_CA_CERTS', phone.addFile('', { bytes: fromSetting.ca }).path);
  onTestFinished(() => void vi.unstubAllEnvs());
  phone.controls.trust(given.ca);
  const { signal } = new AbortController();
  const ask = ({ origin }) =>
    phone.ports.http.headers({ method: 'HEAD', url: origin, headers: {}, signal });

  expect(await ask(given)).toMatchObject({ status: 404 });
  expect(await ask(fromSetting)).toMatchObject({ status: 404 });
  await expect(ask(stranger)).rejects.toThrow('certificate');
});

test.each([STANDARD_FOLDER, BUSINESS_FOLDER])(
  "a new phone has today's statuses in %s",
  (folder) => {
    const { dir } = newPhone();
    seedPhone(dir);
    const [marker, ...names] = fs.readdirSync(path.join(dir, folder)).sort();

    expect(marker).toBe('.nomedia');
    expect(new Set(names.map((name) => name.replace(/^[\da-f]{32}/, '')))).toEqual(
      new Set(['.jpg', '.mp4']),
    );
    for (const name of names) {
      expect(Date.now() - fs.statSync(path.join(dir, folder, name)).mtimeMs).toBeLessThan(DAY_MS);
    }
  },
);

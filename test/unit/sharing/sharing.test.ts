import fs from 'node:fs';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS, MIB, MINUTE_MS } from '@/constants/limits';
import { MAX_SHARED_FILES } from '@/models/sharing';
import { PortError } from '@/ports';
import { createSharingService } from '@/services/sharing';
import { createManualClock } from '../../support/clock';
import { BUSINESS_FOLDER, createTestPhone, STANDARD_FOLDER } from '../../support/phone';

function setUp() {
  const clock = createManualClock();
  const phone = createTestPhone({ clock });
  onTestFinished(phone.dispose);

  function status(name: string, folder = STANDARD_FOLDER) {
    phone.grant(folder);
    const file = phone.addStatus({ name, folder });
    return { ...file, size: file.bytes.length, kind: name.endsWith('.mp4') ? 'video' : 'image' };
  }

  const outbox = () => phone.ports.files.list(['cache', 'outgoing']);
  const { shares } = phone.controls.seen;
  return { phone, clock, status, outbox, shares, sharing: createSharingService(phone) };
}

describe('share', () => {
  it('sends several files in one sheet, namesakes included', async () => {
    const { sharing, status, shares } = setUp();
    const files = [status('a.jpg'), status('a.jpg', BUSINESS_FOLDER), status('my [1] 海.mp4')];

    expect(await sharing.share(files)).toEqual({ result: 'sent', missing: 0 });
    expect(shares).toMatchObject([{ to: null }]);
    expect(shares[0].files.map(({ name, path }) => [name, fs.readFileSync(path)])).toEqual(
      files.map(({ name, bytes }) => [name, bytes]),
    );
  });

  it.each([
    [['a.jpg', 'b.JPEG'], 'image/jpeg'],
    [['a.jpg', 'b.png'], 'image/*'],
    [['a.jpg', 'b.mp4'], '*/*'],
  ])('announces %s as %s', async (names, mime) => {
    const { sharing, status, shares } = setUp();
    await sharing.share(names.map((name) => status(name)));
    expect(shares).toMatchObject([{ mime }]);
  });

  it('leaves out what has expired, and opens no sheet when all has', async () => {
    const { sharing, status, shares } = setUp();
    const [kept, expired] = [status('a.jpg'), status('b.mp4')];
    fs.rmSync(expired.path);

    expect(await sharing.share([expired])).toEqual({ result: 'failed', problem: 'gone' });
    expect(await sharing.share([kept, expired])).toEqual({ result: 'sent', missing: 1 });
    expect(shares).toMatchObject([{ mime: 'image/jpeg', files: [{ name: 'a.jpg' }] }]);
  });

  it('refuses too many files, or too many bytes, before copying any', async () => {
    const { sharing, status, phone } = setUp();
    const file = status('a.jpg');
    const copyIn = vi.spyOn(phone.ports.files, 'copyIn');

    const tooMany = Array(MAX_SHARED_FILES + 1).fill(file);
    expect(await sharing.share(tooMany)).toEqual({ result: 'failed', problem: 'too-many' });
    phone.controls.setFreeBytes(file.size);
    expect(await sharing.share([file, file])).toEqual({ result: 'failed', problem: 'no-space' });
    expect(copyIn).not.toHaveBeenCalled();
  });

  it('reports progress only for a copy that takes a while', async () => {
    const { sharing, status } = setUp();
    const onProgress = vi.fn();
    await sharing.share([status('a.jpg')], onProgress);
    await sharing.share([status('a.jpg'), { ...status('b.mp4'), size: 20 * MIB }], onProgress);
    expect(onProgress.mock.calls.map((call) => call.join('/'))).toEqual(['0/2', '1/2', '2/2']);
  });

  it('leaves no copies behind when the sheet fails to open', async () => {
    const { sharing, status, phone, outbox } = setUp();
    vi.spyOn(phone.ports.sharing, 'send').mockRejectedValue(new PortError('unknown'));

    const outcome = await sharing.share([status('a.jpg')]);
    expect(outcome).toEqual({ result: 'failed', problem: 'unknown' });
    expect(await outbox()).toEqual([]);
  });
});

it('keeps copies through a quick restart for a late reader, and sweeps them later', async () => {
  const { sharing, status, shares, phone, clock, outbox } = setUp();
  await sharing.share([status('a.jpg')]);

  clock.jump(MINUTE_MS);
  await createSharingService(phone).sweep();
  expect(fs.existsSync(shares[0].files[0].path)).toBe(true);

  clock.jump(HOUR_MS);
  await createSharingService(phone).sweep();
  expect(await outbox()).toEqual([]);
});

it('reposts to an installed edition, and through the sheet without it', async () => {
  const { sharing, status, shares, phone } = setUp();
  const files = [status('a.jpg')];
  await sharing.repost(files, 'business');
  phone.controls.setInstalled('com.whatsapp.w4b', false);
  await sharing.repost(files, 'business');

  expect(shares.map(({ to }) => to)).toEqual(['com.whatsapp.w4b', null]);
  expect(phone.gallery()).toEqual([]);
});

it('knows which editions are installed, and opens only those', async () => {
  const { sharing, phone } = setUp();
  phone.controls.setInstalled('com.whatsapp', false);

  expect(await sharing.installedEditions()).toEqual(['business']);
  expect(await sharing.openEdition('standard')).toBe(false);
  expect(await sharing.openEdition('business')).toBe(true);
  expect(phone.controls.seen.openedApps).toEqual(['com.whatsapp.w4b']);
});

it('sweeps expired copies before a new share', async () => {
  const { sharing, status, clock, outbox } = setUp();
  await sharing.share([status('a.jpg')]);
  clock.jump(HOUR_MS);
  await sharing.share([status('b.jpg')]);
  expect(await outbox()).toHaveLength(1);
});

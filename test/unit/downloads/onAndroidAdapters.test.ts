import fs from 'node:fs';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { KIB } from '@/constants/limits';
import { createServiceContainer } from '@/services';
import { startAndroidPhone } from '../../contract/androidPhone';
import { startServerForFile, WAIT } from '../../contract/phones';
import { createManualClock } from '../../support/clock';
import { mediaBytes } from '../../support/mediaBytes';

const server = await startServerForFile();
const body = mediaBytes('mp4', 400 * KIB);

it('completes a download after a pause, an offline period and a dropped connection', async () => {
  const { dir, ports, controls } = startAndroidPhone({}, [server.ca]);
  const clock = createManualClock();
  const { downloads } = createServiceContainer({ ...ports, clock });
  await downloads.start();

  const { url, ...served } = server.serve('/my%20trip%20[1].mp4', { body, holdAt: 100 * KIB });
  const facts = { mime: 'video/mp4', size: body.length, resumable: true, validator: null };
  const file = { finalUrl: url, fileName: 'my trip [1].mp4', ...facts };
  const id = downloads.enqueue({ url, source: 'web', file });
  const reaches = (fields: object) =>
    vi.waitFor(() => expect(downloads.store.getState().jobs[id]).toMatchObject(fields), WAIT);
  const holds = (bytes: number) =>
    expect
      .poll(() => ports.files.size(['documents', 'downloads', id, 'download.part']), WAIT)
      .toBe(bytes);

  await holds(100 * KIB);
  downloads.pause(id);
  await reaches({ state: 'paused', doneBytes: 100 * KIB });
  served.release(200 * KIB);
  downloads.resume(id);

  await holds(200 * KIB);
  controls.setConnection('offline');
  await reaches({ state: 'paused', doneBytes: 200 * KIB });
  served.release(300 * KIB);
  controls.setConnection('wifi');

  await holds(300 * KIB);
  served.cut();
  await reaches({ error: 'connection-lost', retries: 1 });
  served.release();
  await clock.advance(2000);

  await reaches({ state: 'done' });
  await expect.poll(() => ports.files.list(['documents', 'downloads']), WAIT).toEqual([]);
  expect(fs.readFileSync(path.join(dir, 'Movies/Amberkeep', file.fileName)).equals(body)).toBe(
    true,
  );
  expect(served.bytesSent()).toBeLessThanOrEqual(body.length + 3 * 64 * KIB + 1);
});

import { expect, test } from 'vitest';
import { createHistoryService, type HistoryService } from '@/services/history';
import { createManualClock } from '../../support/clock';
import { failing, intercept } from '../../support/faults';
import { createMemoryPhone } from '../../support/memoryPhone';

const download = (displayName: string) =>
  ({ jobId: 'job', displayName, source: 'web', result: 'done' }) as const;
const namesIn = ({ store }: HistoryService) =>
  store.getState().entries.map((entry) => entry.displayName);

function createPhone() {
  const { ports, values } = createMemoryPhone();
  const clock = createManualClock(1000);
  const disk = { full: false };
  const refusal = failing((call) => disk.full && call === 'keyValue.setMany', 'no-space');
  async function start() {
    const history = createHistoryService({ ports: intercept({ ...ports, clock }, refusal) });
    await history.load();
    return history;
  }
  return { start, clock, disk, values };
}

test('entries are listed newest first, also within one millisecond', async () => {
  const { start, clock } = createPhone();
  const history = await start();
  await history.record(download('a'));
  clock.jump(1);
  await Promise.all([history.record(download('b')), history.record(download('c'))]);
  expect(namesIn(history)).toEqual(['c', 'b', 'a']);
  expect(namesIn(await start())).toEqual(['c', 'b', 'a']);
});

test('an entry that cannot be stored is shown, and stored with the next', async () => {
  const { start, disk } = createPhone();
  const history = await start();
  disk.full = true;
  expect(await history.record(download('a'))).toBe(false);
  expect(namesIn(history)).toEqual(['a']);
  disk.full = false;
  expect(await history.record(download('b'))).toBe(true);
  expect(namesIn(await start())).toEqual(['b', 'a']);
});

test('removing old entries leaves no trace of them, even in damaged text', async () => {
  const { start, clock, values } = createPhone();
  values.set('history/0', '{"displayName":"secret');
  values.set('history/1', '{"displayName":"secret');
  const history = await start();
  await history.record(download('secret'));
  clock.jump(1);
  await history.record(download('recent'));

  await history.removeBefore(clock.now());
  expect(namesIn(history)).toEqual(['recent']);
  expect(namesIn(await start())).toEqual(['recent']);
  expect([...values.values()].join()).not.toContain('secret');
});

test('removal rejects while a page is unreadable, since its entries remain stored', async () => {
  const { ports } = createMemoryPhone();
  await createHistoryService({ ports }).record(download('secret'));
  const failReads = failing((call) => call === 'keyValue.get', 'unreadable');
  const history = createHistoryService({ ports: intercept(ports, failReads) });
  await expect(history.removeBefore(Infinity)).rejects.toMatchObject({ code: 'unreadable' });
});

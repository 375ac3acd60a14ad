import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import { createServiceContainer } from '@/services';
import { createManualClock } from '../../support/clock';
import { createTestPhone } from '../../support/phone';

async function installWithOneEntry() {
  const clock = createManualClock();
  const phone = createTestPhone({ clock });
  onTestFinished(phone.dispose);
  const app = createServiceContainer(phone.ports);
  await app.settings.update({ historyRetentionDays: 7 });
  await app.history.record({ jobId: 'job', displayName: 'a.jpg', source: 'web', result: 'done' });

  async function countStoredEntries() {
    const { history } = createServiceContainer(phone.ports);
    await history.load();
    return history.store.getState().entries.length;
  }
  return { app, phone, clock, countStoredEntries };
}

test.each([
  ['at the end of the retention period', 7 * DAY_MS, 1],
  ['just after the retention period', 7 * DAY_MS + 1, 0],
  ['after the clock is set back a year', -365 * DAY_MS, 1],
])('a purge %s (%d ms) leaves %d entries', async (_case, elapsedMs, expectedCount) => {
  const { app, clock, countStoredEntries } = await installWithOneEntry();
  clock.jump(elapsedMs);
  await app.retention.purge();
  expect(await countStoredEntries()).toBe(expectedCount);
});

test('Clear removes an entry that is dated in the future', async () => {
  const { app, clock, countStoredEntries } = await installWithOneEntry();
  clock.jump(-DAY_MS);
  await app.retention.clear();
  expect(await countStoredEntries()).toBe(0);
});

test('Clear rejects and keeps the entry visible when the write fails', async () => {
  const { app, phone } = await installWithOneEntry();
  phone.controls.setFreeBytes(0);
  await expect(app.retention.clear()).rejects.toMatchObject({ code: 'no-space' });
  expect(app.history.store.getState().entries).toHaveLength(1);
});

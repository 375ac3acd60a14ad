import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { createSettingsService } from '@/services/settings';
import { failing, intercept } from '../../support/faults';
import { createMemoryPhone } from '../../support/memoryPhone';

async function start(ports) {
  const settings = createSettingsService({ ports });
  await settings.load();
  return settings;
}
const afterRestart = async (ports) => (await start(ports)).store.getState();

test('a fresh install has the specified defaults', async () => {
  expect(await afterRestart(createMemoryPhone().ports)).toMatchObject({
    edition: 'standard',
    autosave: false,
    backgroundAutosave: false,
    wifiOnly: false,
    historyRetentionDays: 0,
    layout: 'grid',
    sort: 'date',
    adsConsent: 'unset',
    crashReports: false,
  });
});

test('a change shows at once and outlives a restart', async () => {
  const { ports } = createMemoryPhone();
  const settings = await start(ports);
  const writes = [settings.update({ theme: 'dark', columns: 5 }), settings.update({ columns: 2 })];
  expect(settings.store.getState().columns).toBe(2);
  await Promise.all(writes);
  expect(await afterRestart(ports)).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', columns: 2 });
});

test('a bad value or a bad folder costs only itself', async () => {
  const { ports, values } = createMemoryPhone();
  const folder = { uri: 'content://tree/a', edition: 'business', label: null };
  const records = [
    { id: 'crashReports', value: 'yes' },
    { id: 'constructor', value: 1 },
    { id: 'folders', value: [{ uri: 7 }, folder] },
    { id: 'autosave', value: true },
  ];
  values.set('settings/0', JSON.stringify({ version: 1, records }));
  const expected = { ...DEFAULT_SETTINGS, folders: [folder], autosave: true };
  expect(await afterRestart(ports)).toEqual(expected);
});

test('malformed settings fall back to the defaults and are rewritten', async () => {
  const { ports, values } = createMemoryPhone();
  values.set('settings/0', '{"version":1,"rec');
  await (await start(ports)).update({ onboarded: true });
  expect(await afterRestart(ports)).toEqual({ ...DEFAULT_SETTINGS, onboarded: true });
});

test('settings that could not be read are not replaced by the defaults', async () => {
  const { ports } = createMemoryPhone();
  await (await start(ports)).update({ autosave: true, theme: 'light' });
  const blind = await start(
    intercept(
      ports,
      failing((call) => call === 'keyValue.get'),
    ),
  );
  expect(blind.store.getState()).toEqual(DEFAULT_SETTINGS);
  await blind.update({ theme: 'dark' });
  expect(await afterRestart(ports)).toMatchObject({ autosave: true, theme: 'dark' });
});

test('a change that could not be stored holds, and is stored with the next', async () => {
  const { ports } = createMemoryPhone();
  let full = true;
  const isRefused = (call: string) => full && call === 'keyValue.setMany';
  const settings = await start(intercept(ports, failing(isRefused, 'no-space')));
  await expect(settings.update({ wifiOnly: true })).rejects.toMatchObject({ code: 'no-space' });
  expect(settings.store.getState().wifiOnly).toBe(true);
  full = false;
  await settings.update({ layout: 'list' });
  expect(await afterRestart(ports)).toMatchObject({ wifiOnly: true, layout: 'list' });
});

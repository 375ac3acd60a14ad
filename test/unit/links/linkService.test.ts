import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createConnectionService } from '@/services/connection';
import { createHistoryService } from '@/services/history';
import { createLinkService, createProbe } from '@/services/links';
import { createDownloadsState } from '@/stores/downloads';
import { startSampleServer } from '../../../dev/sampleServer';
import { createSwitchableProvider } from '../../browser/support/vendors';
import { createManualClock } from '../../support/clock';
import { mediaBytes } from '../../support/mediaBytes';
import { createTestPhone } from '../../support/phone';
import { recordRequests } from '../../support/recordRequests';

const POST = 'https://www.instagram.com/reel/secret';
const body = mediaBytes('jpeg', 5000);
let server, phone, clock, provider, requested, history, downloads, links;

beforeEach(async () => {
  server = await startSampleServer();
  clock = createManualClock();
  phone = createTestPhone({ clock, extraCa: [server.ca] });
  provider = createSwitchableProvider();
  requested = recordRequests(phone);
  const ports = { ...phone.ports, linkProvider: provider };
  const connection = createConnectionService({ ports });
  history = createHistoryService({ ports });
  downloads = { store: createDownloadsState(), enqueue: vi.fn() };
  links = createLinkService({
    ports,
    connection,
    history,
    downloads,
    probe: createProbe({ ports }),
  });
});

afterEach(async () => {
  phone.dispose();
  await server.close();
});

const state = () => links.store.getState();
const entries = () => history.store.getState().entries;

async function check(text) {
  links.edit(text);
  await links.check();
  return state().result;
}

describe('the field', () => {
  test('hands the link as given to the queue once, and empties', async () => {
    const file = server.serve('/a.jpg', { body });
    const { url } = server.serve('/short', { redirectTo: file.url });
    expect(await check(url)).toMatchObject({ kind: 'direct', mime: 'image/jpeg', size: 5000 });

    await Promise.all([links.download(), links.download()]);
    expect(downloads.enqueue.mock.calls).toMatchObject([
      [{ url, source: 'web', file: { finalUrl: file.url } }],
    ]);
    expect(state()).toMatchObject({ text: '', result: null });
  });

  test('makes no request for an invalid link, and cannot download it', async () => {
    expect((await check('http://host.invalid/a.jpg')).reason).toBe('not-https');
    await links.download();
    expect(requested).toEqual([]);
    expect(downloads.enqueue).not.toHaveBeenCalled();
  });

  test('drops its result when edited', async () => {
    await check(server.serve('/a.jpg', { body }).url);
    links.edit('h');
    expect(state().result).toBeNull();
  });

  test('hangs up on a check that an edit has outdated', async () => {
    const slow = server.serve('/slow.jpg', { silent: true });
    const first = check(slow.url);
    await expect.poll(() => slow.requests, { timeout: 20_000 }).toHaveLength(1);
    await Promise.all([first, check(server.serve('/b.jpg', { body }).url)]);
    expect(state().result.offer.file.fileName).toBe('b.jpg');
    await expect.poll(() => slow.requests[0].closed, { timeout: 20_000 }).toBe(true);
  });

  test('keeps a newer result when an older answer comes late', async () => {
    provider.neverAnswer();
    const first = check(POST);
    await check(server.serve('/b.jpg', { body }).url);
    await Promise.all([first, clock.advance(15_000)]);
    expect(state().result.kind).toBe('direct');
    expect(entries()).toEqual([]);
  });

  test('neither checks nor downloads while offline', async () => {
    await check(server.serve('/a.jpg', { body }).url);
    phone.controls.setConnection('offline');
    await Promise.all([links.download(), links.check()]);
    expect(requested).toHaveLength(1);
    expect(downloads.enqueue).not.toHaveBeenCalled();
  });

  test('takes the link from shared text, and makes no request', async () => {
    phone.controls.shareText(`Look at this\n${server.origin}/a.jpg.`);
    links.start();
    await expect.poll(state).toMatchObject({ text: `${server.origin}/a.jpg`, sharedInCount: 1 });
    expect(requested).toEqual([]);
  });

  test('keeps its text when the clipboard is empty, and refuses a huge paste', async () => {
    links.edit('typed');
    expect(await links.paste()).toBe(false);
    expect(state().text).toBe('typed');

    phone.controls.setClipboard('word '.repeat(1_000_000));
    await links.paste();
    await links.check();
    expect(state().text).toHaveLength(20_001);
    expect(state().result.reason).toBe('text-too-long');
  });
});

describe('a platform link', () => {
  test.each([
    ['https://m.facebook.com/share/r/secret/', 'networkB'],
    ['https://WWW.Instagram.com./reel/secret', 'networkA'],
  ])('%s is refused with no request, and recorded without its URL', async (url, source) => {
    expect(await check(url)).toMatchObject({
      kind: source,
      available: false,
      reason: 'no-provider',
    });
    expect(requested).toEqual([]);
    expect(entries()).toMatchObject([{ source, result: 'unavailable' }]);
    expect(JSON.stringify(entries())).not.toContain('secret');
  });

  test('behind a redirect goes to the provider', async () => {
    const { url } = server.serve('/short', { redirectTo: POST });
    expect((await check(url)).reason).toBe('no-provider');
    expect(provider.asked).toEqual([POST]);
    expect(requested).toEqual([url]);
  });

  test("that is available has the provider's file checked like any other", async () => {
    const file = server.serve('/a.jpg', { body });
    provider.offer(file.url);
    expect((await check(POST)).offer).toMatchObject({ url: file.url, source: 'networkA' });

    file.change({ type: 'text/html' });
    expect((await check(POST)).reason).toBe('web-page');
    provider.offer('http://host.invalid/a.jpg');
    expect((await check(POST)).reason).toBe('not-https');
    provider.offer('https://scontent.cdninstagram.com/a.jpg');
    expect((await check(POST)).reason).toBe('no-provider');
    expect(new Set(requested)).toEqual(new Set([file.url]));
  });

  test('is unavailable after 15 s of silence, however often Check is tapped', async () => {
    provider.neverAnswer();
    const checks = [check(POST), links.check()];
    await expect.poll(clock.pending).toEqual([15_000]);
    await Promise.all([...checks, clock.advance(15_000)]);
    expect(state().result.reason).toBe('provider-silent');
    expect(entries()).toMatchObject([{ result: 'unavailable' }]);
  });

  test('is unavailable when the provider fails, or refuses in its own words', async () => {
    provider.check = () => Promise.reject(new Error('down'));
    expect((await check(POST)).reason).toBe('provider-silent');
    provider.check = async () => ({ available: false, reason: 'Private post' });
    expect(await check(POST)).toMatchObject({ reason: 'provider-refused', note: 'Private post' });
  });
});

import { describe, expect, it, vi } from 'vitest';
import { EDITIONS } from '@/constants/sources';
import { PHONES, expectCode, putPrivate } from './phones';

const PACKAGES = Object.values(EDITIONS).map(({ packageName }) => packageName);

describe.each(PHONES)('connection on $name', ({ start }) => {
  it('tells of each change once, and of none after unsubscribing', async () => {
    const { ports, controls } = start();
    const listener = vi.fn();
    const unsubscribe = ports.connection.subscribe(listener);
    expect(await ports.connection.current()).toEqual({ online: true, wifi: true });
    listener.mockClear();

    controls.setConnection('mobile');
    await ports.connection.current();
    controls.setConnection('offline');
    unsubscribe();
    controls.setConnection('wifi');
    expect(listener.mock.calls.flat()).toEqual([
      { online: true, wifi: false },
      { online: false, wifi: false },
    ]);
  });
});

describe.each(PHONES)('sharing and apps on $name', ({ start }) => {
  it.each([[['a [1].jpg']], [['a [1].jpg', 'b.jpg']]])('sends %j in one sheet', async (names) => {
    const phone = start();
    const paths = [];
    for (const name of names) paths.push(await putPrivate(phone, ['cache', 'out', name], name));
    await phone.ports.sharing.send({ paths, mime: 'image/jpeg' });

    expect(phone.controls.seen.shares).toMatchObject([
      { to: null, mime: 'image/jpeg', files: names.map((name) => ({ name })) },
    ]);
  });

  it('refuses a file that the receiver could not open', async () => {
    const phone = start();
    const { send } = phone.ports.sharing;
    const outside = await putPrivate(phone, ['documents', 'a.jpg'], 'bytes');
    await expectCode(send({ paths: [outside], mime: 'image/*' }), 'outside-app-folders');
    await expectCode(send({ paths: [['cache', 'missing.jpg']], mime: 'image/*' }), 'not-found');
    expect(phone.controls.seen.shares).toEqual([]);
  });

  it.each(PACKAGES)('reaches %s only while it is installed', async (to) => {
    const phone = start();
    const { apps, sharing } = phone.ports;
    const files = { paths: [await putPrivate(phone, ['cache', 'a.jpg'], 'a')], mime: 'image/*' };
    expect(await apps.isInstalled(to)).toBe(true);
    await apps.open(to);
    await sharing.sendTo(to, files);

    phone.controls.setInstalled(to, false);
    expect(await apps.isInstalled(to)).toBe(false);
    await expectCode(apps.open(to), 'not-found');
    await expectCode(sharing.sendTo(to, files), 'not-found');
    expect(phone.controls.seen).toMatchObject({
      openedApps: [to],
      shares: [{ to, files: [{ name: 'a.jpg' }] }],
    });
  });

  it('hands over shared text once, beginning with what started the app', () => {
    const { ports, controls } = start();
    const texts: string[] = [];
    controls.shareText('https://example.org/first.jpg');
    ports.sharing.subscribeToText((text) => texts.push(text));
    controls.shareText('second, with words');
    controls.setForeground(false);
    controls.setForeground(true);
    expect(texts).toEqual(['https://example.org/first.jpg', 'second, with words']);
  });
});

describe.each(PHONES)('background and shell on $name', ({ start }) => {
  it('keeps the schedule asked for last', async () => {
    const { ports, controls } = start();
    await ports.background.schedule(1440);
    await Promise.all([60, 1440, 60].map((minutes) => ports.background.schedule(minutes)));
    expect(controls.seen.scheduledMinutes).toBe(60);
  });

  it('follows the app in and out of the foreground', () => {
    const { ports, controls } = start();
    const states: boolean[][] = [];
    ports.shell.subscribeToForeground((told) => states.push([told, ports.shell.isForeground()]));
    controls.setForeground(false);
    controls.setForeground(true);
    expect(states).toEqual([
      [false, false],
      [true, true],
    ]);
  });

  it('offers Back to the newest listener first', () => {
    const { ports, controls } = start();
    const asked: string[] = [];
    ports.shell.subscribeToBack(() => asked.push('older') > 0);
    const unsubscribe = ports.shell.subscribeToBack(() => asked.push('newer') > 0);
    controls.pressBack();
    unsubscribe();
    controls.pressBack();
    expect(asked).toEqual(['newer', 'older']);
  });

  it.each(['uncaught-error', 'unhandled-rejection'] as const)('reports %s by code', (code) => {
    const { ports, controls } = start();
    const listener = vi.fn();
    const unsubscribe = ports.shell.subscribeToCrashes(listener);
    controls.crash(code);
    unsubscribe();
    controls.crash(code);
    expect(listener.mock.calls).toEqual([[code]]);
  });

  it('reads the languages and the clipboard, and sets up the window', async () => {
    const { ports, controls } = start();
    controls.setLanguages(['pt-BR', 'en']);
    controls.setClipboard('copied');
    ports.shell.keepAwake(true);
    ports.shell.setWindowColor('#17140F');
    ports.shell.hideSplash();
    ports.shell.vibrate('success');

    expect(ports.shell.languages()).toEqual(['pt-BR', 'en']);
    expect(await ports.shell.readClipboard()).toBe('copied');
    expect(controls.seen).toMatchObject({
      keptAwake: true,
      windowColor: '#17140F',
      splashHidden: true,
      vibrations: [expect.any(String)],
    });
    ports.shell.keepAwake(false);
    expect(controls.seen.keptAwake).toBe(false);
  });
});

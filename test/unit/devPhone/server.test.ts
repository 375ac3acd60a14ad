import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createBirpc } from 'birpc';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  FRAME_PATH,
  MEDIA_PATH,
  mediaQuery,
  REPLACED,
  SOCKET_PATH,
  WIRE,
} from '../../../dev/bridge';
import { startSampleServer } from '../../../dev/sampleServer';
import { startDevServer } from '../../../dev/server';
import { createTestPhone, documentUriOf, STANDARD_FOLDER } from '../../support/phone';

async function setUp() {
  const phone = createTestPhone();
  const server = await startDevServer({ phone, site: (_, response) => response.send('page') });
  onTestFinished(() => server.close().then(phone.dispose));
  phone.grant();

  const dial = (headers) => new WebSocket(server.url + SOCKET_PATH, { headers });

  async function openPage() {
    const socket = dial({ origin: server.url });
    await once(socket, 'open');
    const rpc = createBirpc(
      {},
      { ...WIRE, post: (data) => socket.send(data), on: (take) => void socket.on('message', take) },
    );
    const { mediaKey } = await rpc['session.begin']();
    return {
      socket,
      call: rpc.$call,
      urlOf: (uri) => `${MEDIA_PATH}?${mediaQuery(mediaKey, uri)}`,
    };
  }

  async function get(target, headers = {}) {
    const [response] = await once(http.get(server.url + target, { headers }), 'response');
    return { status: response.statusCode, body: await buffer(response) };
  }

  return { phone, server, dial, openPage, get };
}

/** A file beside the phone's folder. */
function outsideFile() {
  const elsewhere = createTestPhone();
  onTestFinished(elsewhere.dispose);
  return elsewhere.addFile('', { name: 'secret.jpg' });
}

describe('who is answered', () => {
  test.each([
    [200, {}],
    [200, { 'sec-fetch-site': 'same-origin', 'sec-fetch-dest': 'script' }],
    [200, { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' }],
    [403, { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'script' }],
    [403, { 'sec-fetch-site': 'same-site', 'sec-fetch-dest': 'iframe' }],
    [403, { host: 'other.invalid' }],
    [403, { origin: 'https://other.invalid' }],
    [403, { origin: 'http://localhost' }],
    [403, { origin: 'null' }],
  ])('the page is a %i with %o', async (status, headers) => {
    const { get } = await setUp();
    expect((await get('/', headers)).status).toBe(status);
  });

  test.each([{}, { origin: 'https://other.invalid' }, { origin: 'http://localhost' }])(
    'the socket is refused with %o',
    async (headers) => {
      const { dial } = await setUp();
      await expect(once(dial(headers), 'open')).rejects.toThrow('403');
    },
  );

  test.each([MEDIA_PATH, FRAME_PATH])('%s needs the key that the page was given', async (route) => {
    const { phone, get } = await setUp();
    expect((await get(`${route}?${mediaQuery('guess', phone.addStatus().uri)}`)).status).toBe(403);
  });

  test.each(['{', 'null'])('the message %s ends its own session and no more', async (message) => {
    const { openPage } = await setUp();
    const { socket } = await openPage();
    socket.send(message);
    await once(socket, 'close');
    expect(await (await openPage()).call('keyValue.keys')).toEqual([]);
  });
});

describe('what is reachable', () => {
  test('a status is served, in ranges too, until its grant is lost', async () => {
    const { phone, openPage, get } = await setUp();
    const { uri, bytes } = phone.addStatus({ name: '50% #1 é.mp4' });
    const url = (await openPage()).urlOf(uri);

    expect(await get(url)).toEqual({ status: 200, body: bytes });
    expect(await get(url, { range: 'bytes=4-9' })).toEqual({
      status: 206,
      body: bytes.subarray(4, 10),
    });
    phone.controls.revoke();
    expect((await get(url)).status).toBe(404);
  });

  test('a URI cannot climb out of its granted folder', async () => {
    const { phone, openPage, get } = await setUp();
    const { urlOf } = await openPage();
    phone.addFile(path.dirname(STANDARD_FOLDER), { name: 'chat.jpg' });

    expect((await get(urlOf(documentUriOf(STANDARD_FOLDER, '../chat.jpg')))).status).toBe(404);
    expect((await get(urlOf(`file://${outsideFile().path}`))).status).toBe(404);
  });

  test.each([
    [['cache', '..', '..']],
    [['cache', '../../Android']],
    [['..', 'Android']],
    [['records']],
  ])('the private path %j is refused', async (place) => {
    const { phone, openPage } = await setUp();
    const status = phone.addStatus();
    const { call } = await openPage();

    await expect(call('files.remove', place)).rejects.toThrow('outside-app-folders');
    expect(fs.existsSync(status.path)).toBe(true);
  });

  test('a symbolic link leads nowhere outside the phone', async () => {
    const { phone, openPage, get } = await setUp();
    const { call, urlOf } = await openPage();
    const secret = outsideFile();
    const outside = path.dirname(secret.path);
    const linked = documentUriOf(STANDARD_FOLDER, 'link.jpg');
    ['.app/cache', 'Pictures/Amberkeep'].forEach(phone.makeFolder);
    fs.symlinkSync(secret.path, path.join(phone.dir, STANDARD_FOLDER, 'link.jpg'));
    fs.symlinkSync(secret.path, path.join(phone.dir, 'Pictures/Amberkeep/link.jpg'));
    fs.symlinkSync(outside, path.join(phone.dir, 'Elsewhere'));
    fs.symlinkSync(outside, path.join(phone.dir, '.app/cache/out'));
    fs.symlinkSync(path.join(outside, 'new.jpg'), path.join(phone.dir, '.app/cache/dangling.jpg'));
    const { uri } = phone.addStatus();

    expect((await get(urlOf(linked))).status).toBe(404);
    expect(await call('gallery.list')).toEqual([]);
    expect(await call('picker.browse', 'Elsewhere')).toMatchObject({ folder: '' });
    await expect(call('files.copyIn', linked, ['cache', 'a.jpg'])).rejects.toThrow('not-found');
    await expect(call('files.read', ['cache', 'out', secret.name], 0, 9)).rejects.toThrow(
      'outside',
    );
    await expect(call('files.copyIn', uri, ['cache', 'out', 'a.jpg'])).rejects.toThrow('outside');
    await expect(call('files.copyIn', uri, ['cache', 'dangling.jpg'])).rejects.toThrow('not-found');
    expect(fs.readdirSync(outside)).toEqual([secret.name]);
  });

  test("the picker neither shows nor grants the app's private storage", async () => {
    const { call } = await (await setUp()).openPage();
    expect(await call('picker.browse', '.app/records')).toMatchObject({
      folder: '',
      entries: [{ name: 'Android' }],
    });
    await expect(call('picker.answer', '', '.app/records')).rejects.toThrow('not-found');
  });
});

describe('when a page goes', () => {
  test('its download stops and keeps its bytes', async () => {
    const { phone, openPage } = await setUp();
    const web = await startSampleServer();
    onTestFinished(web.close);
    phone.controls.trust(web.ca);
    const { url, requests } = web.serve('/a.mp4', { body: Buffer.alloc(900), holdAt: 300 });
    const { socket, call } = await openPage();
    const to = ['documents', 'a.part'] as const;

    void call('network.transfer', 1, { url, to, offset: 0, headers: {} });
    await expect.poll(() => phone.ports.files.size(to), { timeout: 30_000 }).toBe(300);
    socket.close();

    await expect.poll(() => requests[0].closed, { timeout: 30_000 }).toBe(true);
    expect(await phone.ports.files.size(to)).toBe(300);
  });

  test('a newer page takes the phone from an older one', async () => {
    const { openPage } = await setUp();
    const closed = once((await openPage()).socket, 'close');
    await openPage();
    expect((await closed)[0]).toBe(REPLACED);
  });
});

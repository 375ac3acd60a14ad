import { describe, expect, it, vi } from 'vitest';
import { APP_VERSION } from '@/constants/version';
import { toPortError } from '@/device/errors';
import { BackgroundTaskResult } from '../../fakes/libraries/tasks';
import { defineBackgroundTask, startAndroidPhone } from '../androidPhone';
import { WAIT, expectCode, putPrivate, putStatus, startServerForFile } from '../phones';

const server = await startServerForFile();

describe('the Android adapters', () => {
  it.each([
    ['Unable to resolve host "certificate.example": No address associated', 'host-not-found'],
    ['Failed to connect to certificate.example/192.0.2.1:443', 'connection'],
    ['Hostname a.example not verified:\n    certificate: sha256/x', 'certificate'],
    ['javax.net.ssl.SSLHandshakeException: Chain validation failed', 'certificate'],
    ['javax.net.ssl.SSLHandshakeException: connection closed', 'connection'],
    ['Read error: ssl=0x7b: I/O error during system call, Connection reset by peer', 'connection'],
    ['unexpected end of stream on https://a.example/ENOSPC/HTTP%20404', 'connection'],
    ['write failed: ENOSPC (No space left on device)', 'no-space'],
  ])('read %j as %s', (reason, code) => {
    const error = toPortError(new Error(`Unable to download a file: ${reason}`), 'connection');
    expect(error).toMatchObject({ code, message: code });
  });

  it("read a status's size and time with five provider queries", async () => {
    const phone = startAndroidPhone();
    const { uri } = putStatus(phone, 'a.jpg', 'bytes');
    await phone.ports.statusFolders.size(uri);
    await phone.ports.statusFolders.modifiedAt(uri);
    expect(phone.calls.providerQueries).toBe(5);
  });

  it('notice a range that was cut before they began to read it', async () => {
    const { http } = startAndroidPhone({ readsBodyLate: true }, [server.ca]).ports;
    const { url } = server.serve('/cut.mp4', { body: '0123456789', cutAt: 4 });
    const { signal } = new AbortController();
    await expectCode(http.range({ url, headers: {}, signal, first: 0, last: 9 }), 'connection');
  });

  it('release each download task, however it ends', async () => {
    const { ports, controls } = startAndroidPhone({}, [server.ca]);
    const endings = [{ body: 'bytes' }, { status: 404 }, { body: 'bytes', holdAt: 2 }];
    const results = endings.map((habits, index) => {
      const stopper = new AbortController();
      const run = ports.transfer.run({
        url: server.serve(`/${index}.mp4`, habits).url,
        to: ['documents', `${index}.part`],
        offset: 0,
        headers: {},
        signal: stopper.signal,
        onProgress: (done, total) => done !== total && stopper.abort(),
      });
      return run.catch(() => 'failed');
    });

    expect(await Promise.all(results)).toEqual(['ended', 'failed', 'stopped']);
    expect(controls.seen.unreleasedDownloads).toBe(0);
  });

  it('send the same User-Agent and Accept headers for a check and a transfer', async () => {
    const { http, transfer } = startAndroidPhone({}, [server.ca]).ports;
    const { url, requests } = server.serve('/headers.jpg', { body: 'bytes' });
    const request = { url, headers: {}, signal: new AbortController().signal };
    await http.headers({ ...request, method: 'HEAD' });
    await transfer.run({ ...request, to: ['documents', 'a.part'], offset: 0, onProgress() {} });

    const expected = { headers: { 'user-agent': `Amberkeep/${APP_VERSION}`, accept: '*/*' } };
    expect(requests).toMatchObject([expected, expected]);
  });

  it('finish a share on return to the app when the receiver sets a custom result code', async () => {
    const phone = startAndroidPhone({ shareResultCode: 'custom' });
    const paths = [
      await putPrivate(phone, ['cache', 'a.jpg'], 'a'),
      await putPrivate(phone, ['cache', 'b.jpg'], 'b'),
    ];
    const share = phone.ports.sharing.send({ paths, mime: 'image/jpeg' });
    await vi.waitFor(() => expect(phone.controls.seen.shares).toHaveLength(1), WAIT);
    phone.controls.setForeground(false);
    phone.controls.setForeground(true);

    await expect(share).resolves.toBeUndefined();
  });

  it.each([true, false])('report that the screen reader is enabled: %s', async (enabled) => {
    const { ports, controls } = startAndroidPhone();
    controls.setScreenReaderEnabled(enabled);
    expect(await ports.shell.isScreenReaderEnabled()).toBe(enabled);
  });

  it('keep left and right physical on a right-to-left phone', () => {
    expect(startAndroidPhone().controls.seen.swapsLeftAndRight).toBe(false);
  });

  it('run no reachability test', () => {
    const { ports, controls } = startAndroidPhone();
    ports.connection.subscribe(() => {});
    expect(controls.seen.reachabilityTests).toBe(0);
  });

  it('leave an unchanged schedule running, and tell Android how the task went', async () => {
    const { ports, controls } = startAndroidPhone();
    defineBackgroundTask(vi.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error()));
    await ports.background.schedule(60);
    await ports.background.schedule(60);

    expect(controls.seen.taskRegistrations).toBe(1);
    expect(await controls.runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
    expect(await controls.runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
  });

  it("pass an uncaught error on to React Native's own handler", () => {
    const { ports, controls } = startAndroidPhone();
    ports.shell.subscribeToCrashes(() => {});
    controls.crash('uncaught-error');
    expect(controls.fatalErrors).toHaveLength(1);
  });

  it('do without a window in the background', () => {
    const { ports, controls } = startAndroidPhone();
    controls.closeWindow();
    ports.shell.keepAwake(true);
    ports.shell.setWindowColor('#17140F');
    expect(controls.seen).toMatchObject({ keptAwake: false, windowColor: null });
  });
});

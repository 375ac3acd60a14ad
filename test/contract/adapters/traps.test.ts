// The obvious way to call each library, to show that the fakes punish it as a phone would.
import fs from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { nativeTurn } from '../../fakes/android/calls';
import AsyncStorage from '../../fakes/libraries/asyncStorage';
import { fetch } from '../../fakes/libraries/fetch';
import { Directory, DownloadTask, File, Paths } from '../../fakes/libraries/fileSystem';
import { Album, Asset } from '../../fakes/libraries/mediaLibrary';
import Share from '../../fakes/libraries/sharing';
import { startAndroidPhone } from '../androidPhone';
import { WAIT, putPrivate, putStatus, save, startServerForFile } from '../phones';

const server = await startServerForFile();
const BODY = '0123456789';

describe('expo-media-library', () => {
  it('names a status after its whole path, and puts a video under Pictures', async () => {
    const phone = startAndroidPhone();
    await Album.create('Amberkeep', [putStatus(phone, 'a.mp4', BODY).uri]);
    expect(phone.galleryApp.paths()).toEqual([
      'Pictures/Amberkeep/primary_Android_media_com.whatsapp_WhatsApp_Media_.Statuses_a.mp4',
    ]);
  });

  it('finds no type behind raw punctuation', async () => {
    await putPrivate(startAndroidPhone(), ['cache', "it's.jpg"], BODY);
    await expect(Asset.create(new File(Paths.cache, "it's.jpg").uri)).rejects.toThrow(
      /not allowed/,
    );
  });

  it('gives no info on a file that Android cannot decode', async () => {
    const { uri } = await save(startAndroidPhone(), 'a.mp4');
    await expect(new Asset(uri).getInfo()).rejects.toThrow(/Width not found/);
  });

  it('raises a dialog to delete, then refuses the emptied album', async () => {
    const phone = startAndroidPhone();
    const { uri } = await save(phone, 'a.jpg');
    const album = await Album.get('Amberkeep');
    await new Asset(uri).delete();

    expect(phone.controls.seen.deleteDialogs).toBe(1);
    const again = Asset.create(new File(Paths.cache, 'staged', 'a.jpg').uri, album!);
    await expect(again).rejects.toThrow(/does not exist/);
  });
});

describe('expo-file-system', () => {
  it('rejects a name with brackets, a new shared folder and a media URI', async () => {
    const { uri } = await save(startAndroidPhone(), 'a.jpg');
    const movies = new Directory('file:///storage/emulated/0/Movies/Amberkeep');
    expect(() => new File(Paths.cache, 'a[1].jpg').exists).toThrow(/URISyntaxException/);
    expect(() => movies.create()).toThrow(/Missing 'WRITE' permission/);
    expect(() => new File(uri).rename('b.jpg')).toThrow(/content URIs/);
  });

  it('lists a lost grant as an empty folder', () => {
    const phone = startAndroidPhone();
    const folder = new Directory(putStatus(phone, 'a.jpg', BODY).folderUri);
    expect(folder.list()).toHaveLength(1);
    phone.controls.revoke();
    expect(folder.list()).toEqual([]);
  });

  it('loses a pause in the tick of the start', async () => {
    startAndroidPhone({}, [server.ca]);
    const { url } = server.serve('/a.mp4', { body: BODY });
    const task = new DownloadTask(url, new File(Paths.cache, 'a'));
    const download = task.downloadAsync();
    task.pause();
    expect((await download)?.size).toBe(BODY.length);
  });

  it('leaves a cancelled download pending', async () => {
    const { dir } = startAndroidPhone({}, [server.ca]);
    const file = server.serve('/a.mp4', { body: BODY, holdAt: 4 });
    const task = new DownloadTask(file.url, new File(Paths.cache, 'a'));
    const settled = vi.fn();
    task.downloadAsync().then(settled, settled);
    await vi.waitFor(() => fs.accessSync(`${dir}/.app/cache/a`), WAIT);
    task.cancel();

    await vi.waitFor(() => expect(file.requests).toMatchObject([{ closed: true }]), WAIT);
    await nativeTurn();
    expect(settled).not.toHaveBeenCalled();
  });
});

describe('the other libraries', () => {
  it('expo/fetch sends cookies back, and passes a cut body off as whole', async () => {
    startAndroidPhone({}, [server.ca]);
    const file = server.serve('/a', { body: BODY, cutAt: 4, headers: { 'set-cookie': 'id=1' } });
    await fetch(file.url);
    expect(await (await fetch(file.url)).bytes()).toHaveLength(4);
    expect(file.requests[1].headers.cookie).toBe('id=1');
  });

  it('react-native-share opens the store for a missing app and calls it success', async () => {
    const { controls } = startAndroidPhone();
    controls.setInstalled('com.whatsapp', false);
    const answer = await Share.shareSingle({ social: 'whatsapp', urls: [], type: 'image/*' });
    expect([answer.success, controls.seen.openedApps]).toEqual([true, ['com.android.vending']]);
  });

  it('AsyncStorage rejects an empty change', async () => {
    await expect(AsyncStorage.multiSet([])).rejects.toThrow(/Expected array/);
  });
});

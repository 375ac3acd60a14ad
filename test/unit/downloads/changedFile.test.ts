import { describe, expect, it } from 'vitest';
import { KIB, SPARE_BYTES } from '@/constants/limits';
import { createLinkService } from '@/services/links';
import type { Habits } from '../../../dev/sampleServer';
import { mediaBytes } from '../../support/mediaBytes';
import { createRig, isPlainGet, md5, MIDWAY, OTHER_VIDEO, SIZE, until, type Rig } from './rig';

const PLACEHOLDER_IMAGE = mediaBytes('png', KIB);

const rejectRanges = (status: number): Habits => ({
  when: ({ headers }) => headers.range !== undefined && { status },
});

async function expectGalleryBytes(rig: Rig, expectedBytes: Buffer) {
  const getDigests = () => rig.phone.gallery().map(({ bytes }) => md5(bytes));
  await until(() => expect(getDigests()).toEqual([md5(expectedBytes)]));
}

describe('a video URL that redirects to a placeholder image', () => {
  it('fails as expired on resume and keeps the partial file', async () => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf();
    file.change({ redirectTo: rig.serve({ body: PLACEHOLDER_IMAGE }, '/removed.png').url });
    rig.downloads.resume(id);
    await rig.expectFailed(id, 'link-expired', { keeping: MIDWAY });
  });

  it('saves nothing when only the transfer is redirected', async () => {
    const rig = await createRig();
    const redirectTo = rig.serve({ body: PLACEHOLDER_IMAGE }, '/removed.png').url;
    const { id } = await rig.download({ when: (request) => isPlainGet(request) && { redirectTo } });
    await rig.expectFailed(id, 'link-expired');
  });
});

describe('the saved file name', () => {
  it('follows a redirect that changed while the job was paused', async () => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf();
    file.change({ redirectTo: rig.serve({ body: OTHER_VIDEO }, '/episode-2.mp4').url });
    rig.downloads.resume(id);
    await rig.expectSaved(id, OTHER_VIDEO, 'episode-2.mp4');
  });

  it('uses a Content-Disposition that only GET returns', async () => {
    const rig = await createRig();
    const headers = { 'content-disposition': 'attachment; filename="Holiday.mp4"' };
    const { id } = await rig.download({
      body: OTHER_VIDEO,
      when: ({ method }) => method === 'GET' && { headers },
    });
    await rig.expectSaved(id, OTHER_VIDEO, 'Holiday.mp4');
  });
});

describe.each([400, 403, 501])('a server that rejects every Range header with %i', (status) => {
  it('is downloaded with a plain GET', async () => {
    const rig = await createRig();
    const { id } = await rig.download(rejectRanges(status));
    await rig.expectSaved(id);
  });

  it('restarts a paused download from byte 0', async () => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf();
    file.change(rejectRanges(status));
    rig.downloads.resume(id);
    await rig.expectSaved(id);
  });
});

it('restarts when a file with no validator changes between two capped ranges', async () => {
  const rig = await createRig();
  const { id, file } = await rig.pauseAtHalf({ etag: 'none', rangeCap: 70 * KIB });
  file.change({ holdAt: MIDWAY + KIB });
  rig.downloads.resume(id);
  await until(async () => expect(await rig.heldBytes(id)).toBe(MIDWAY + KIB));

  file.change({ body: OTHER_VIDEO });
  file.release();
  await rig.expectSaved(id, OTHER_VIDEO);
});

it("downloads a URL's new version instead of saving a failed job's old bytes", async () => {
  const rig = await createRig();
  rig.phone.controls.setFreeBytes(SIZE + SPARE_BYTES);
  const { id } = await rig.download();
  await rig.expectFailed(id, 'no-space', { keeping: SIZE });

  rig.phone.controls.setFreeBytes(null);
  await rig.download({ body: OTHER_VIDEO });
  await expectGalleryBytes(rig, OTHER_VIDEO);
});

describe('Download on a new URL with the name of an expired job', () => {
  async function checkLink(rig: Rig, url: string) {
    const links = createLinkService(rig);
    links.edit(url);
    await links.check();
    return links;
  }

  it('starts a new job if the expired one is cancelled during the comparison', async () => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf({ body: OTHER_VIDEO });
    file.change({ status: 410 });
    rig.downloads.resume(id);
    await rig.ending(id);
    const links = await checkLink(rig, rig.serve({ body: OTHER_VIDEO }, '/new/clip.mp4').url);

    const pendingDownload = links.download();
    rig.downloads.cancel(id);
    await pendingDownload;
    await expectGalleryBytes(rig, OTHER_VIDEO);
  });

  it('leaves the expired job unchanged if neither size is known', async () => {
    const rig = await createRig();
    const { id } = await rig.download({ noLength: true, expiresAfter: 1 });
    await rig.ending(id);
    const links = await checkLink(rig, rig.serve({ noLength: true }, '/other/clip.mp4').url);

    await links.download();
    expect(rig.job(id).state).toBe('failed');
  });
});

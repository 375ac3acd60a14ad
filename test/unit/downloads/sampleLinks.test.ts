import path from 'node:path';
import { expect, it } from 'vitest';
import { serveSampleLinks } from '../../../dev/sampleServer';
import { createRig } from './rig';

it("serves the dev panel's links as their labels say", async () => {
  const rig = await createRig();
  const links = await serveSampleLinks(rig.server, path.join(__dirname, '../../../dev/samples'));
  const urlOf = (label: string) => links.find((link) => link.label === label)!.url;
  const download = async (label: string) =>
    rig.ending(rig.downloads.enqueue(await rig.offer(urlOf(label))));

  expect(await download('Redirect to the photo')).toBe('done');
  expect(await download('Short video')).toBe('done');
  expect(await download('Sign-in page posing as a video')).toBe('web-page');
  expect(rig.phone.galleryNames()).toEqual(['postcard.jpg', 'short clip.mp4']);
  expect(await rig.probe(urlOf('Video over 2 GB'))).toMatchObject({ problem: 'too-large' });

  const { size, validator } = (await rig.offer(urlOf('Link that expires midway'))).file;
  const fresh = await rig.offer(urlOf('New link for the expired one'));
  expect(fresh.file).toMatchObject({ size, validator, resumable: true });
});

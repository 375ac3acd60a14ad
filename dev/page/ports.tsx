import type { DisplayPort, Ports } from '@/ports';
import { systemClock } from '@/utils/clock';
import { FRAME_PATH, MEDIA_PATH, mediaQuery } from '../bridge';
import { isVideoUri, parseDocumentUri } from '../phone/uris';
import type { PhoneLink } from './connect';
import { createNetworkPorts } from './network';
import { SampleBanner } from './SampleBanner';
import { createShell } from './shell';

function createDisplay(mediaKey: string): DisplayPort {
  // A browser opens six connections to a host. Waiting frames would take them all and starve
  // the videos that they are drawn from, so they go to the server's other name.
  const otherName = location.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  const frameOf = (uri: string) =>
    `http://${otherName}:${location.port}${FRAME_PATH}?${mediaQuery(mediaKey, uri)}`;
  const fileOf = (uri: string) => `${location.origin}${MEDIA_PATH}?${mediaQuery(mediaKey, uri)}`;
  return {
    imageSource: (uri) => (isVideoUri(uri) ? frameOf(uri) : fileOf(uri)),
    videoSource: fileOf,
  };
}

export function createBrowserPorts(link: PhoneLink): Ports {
  const { remote, events, system } = link;
  const { list, size, modifiedAt } = remote('statusFolders');
  const { send, sendTo } = remote('sharing');

  async function pick(hintUri: string) {
    const start = parseDocumentUri(hintUri).document ?? '';
    const folder = await new Promise<string | null>((answer) => {
      system.setState({ picker: { start, answer } });
    });
    system.setState({ picker: null });
    return remote('picker').answer(hintUri, folder);
  }

  async function loadAd(personalized: boolean) {
    const answer = await remote('ads').load(personalized);
    return answer === 'banner' ? <SampleBanner personalized={personalized} /> : null;
  }

  return {
    ...createNetworkPorts(link),
    keyValue: remote('keyValue'),
    statusFolders: { pick, list, size, modifiedAt },
    files: remote('files'),
    gallery: remote('gallery'),
    sharing: { send, sendTo, subscribeToText: events.sharedText.subscribe },
    apps: remote('apps'),
    background: remote('background'),
    display: createDisplay(link.mediaKey),
    shell: createShell(link),
    clock: systemClock,
    adSlot: { load: loadAd },
    linkProvider: remote('linkProvider'),
    crashReporter: remote('crashReporter'),
  };
}

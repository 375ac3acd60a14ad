import type { InvalidLink, LinkCheck, PlatformLink, RemoteFile } from '@/models/link';
import { readLink } from '@/models/linkText';
import type { Platform } from '@/models/media';
import type { Ports, ProviderAnswer } from '@/ports';
import { NO_PROVIDER_REASON } from '@/ports/shipped';
import { CHECK_TIMEOUT_MS, type ProbeLink } from './probe';

interface Deps {
  ports: Pick<Ports, 'linkProvider' | 'clock'>;
  probe: ProbeLink;
}

/** Takes text to its verdict: platform links through the provider, others through the probe. */
export function createChecker({ ports, probe }: Deps) {
  /** Null when the provider fails or takes too long. */
  function askProvider(url: string): Promise<ProviderAnswer | null> {
    return new Promise((resolve) => {
      const giveUp = () => resolve(null);
      const cancelTimer = ports.clock.after(CHECK_TIMEOUT_MS, giveUp);
      ports.linkProvider.check(url).then(resolve, giveUp).finally(cancelTimer);
    });
  }

  async function checkPlatform(link: PlatformLink, signal?: AbortSignal): Promise<LinkCheck> {
    const refused = { ...link, mime: null, size: null, available: false } as const;
    const answer = await askProvider(link.url);
    if (answer === null) return { ...refused, reason: 'provider-silent' };
    if (!answer.available) {
      return answer.reason === NO_PROVIDER_REASON
        ? { ...refused, reason: 'no-provider' }
        : { ...refused, reason: 'provider-refused', note: answer.reason };
    }

    const media = await probe(answer.mediaUrl, { signal });
    if (media.kind === 'direct') return supported(link.kind, answer.mediaUrl, media.file);
    if (media.kind === 'invalid') return invalid(link.url, media);
    // Platform hosts are never requested, even on a provider's word.
    return { ...refused, reason: 'no-provider' };
  }

  return async (text: string, signal?: AbortSignal): Promise<LinkCheck> => {
    const link = readLink(text);
    if (link.kind === 'invalid') return invalid('', link);

    const found = await probe(link.url, { signal });
    if (found.kind === 'direct') return supported('direct', link.url, found.file);
    return found.kind === 'invalid' ? invalid(link.url, found) : checkPlatform(found, signal);
  };
}

function supported(kind: 'direct' | Platform, url: string, file: RemoteFile): LinkCheck {
  const offer = { url, file, source: kind === 'direct' ? 'web' : kind } as const;
  return { kind, url, mime: file.mime, size: file.size, available: true, reason: null, offer };
}

function invalid(url: string, { problem, mime }: InvalidLink): LinkCheck {
  return {
    kind: 'invalid',
    url,
    mime: mime || null,
    size: null,
    available: false,
    reason: problem,
  };
}

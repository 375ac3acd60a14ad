import type { AdSlot, LinkProvider } from './vendors';

// This build has no ad network, and no provider that is allowed to fetch a social post.

export const emptyAdSlot: AdSlot = { load: async () => null };

export const NO_PROVIDER_REASON = 'Not available: no approved provider permits this content';

export const refusingProvider: LinkProvider = {
  check: async () => ({ available: false, reason: NO_PROVIDER_REASON }),
};

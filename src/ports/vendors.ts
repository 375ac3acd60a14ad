import type { ReactElement } from 'react';
import type { CrashCode, ScreenName } from '@/models/telemetry';

export interface AdSlot {
  /** A banner, or null for the empty placeholder. A rejection collapses the slot. */
  load(personalized: boolean): Promise<ReactElement | null>;
}

export interface CrashReporter {
  report(errorCode: CrashCode, screen: ScreenName): void;
}

export type ProviderAnswer =
  { available: true; reason: null; mediaUrl: string } | { available: false; reason: string };

export interface LinkProvider {
  check(url: string): Promise<ProviderAnswer>;
}

import { createStore } from 'zustand/vanilla';
import type { OverlayRequest, ToastMessage } from '@/models/overlay';

export interface OpenOverlay {
  id: string;
  request: OverlayRequest;
  settle(answer?: unknown): void;
}

/** What floats above the screens. */
export interface ChromeState {
  /** The first is on screen, and the rest wait their turn. */
  overlays: readonly OpenOverlay[];
  toast: ToastMessage | null;
  dockHeight: number;
}

export function dismissOverlays({ overlays }: ChromeState): void {
  for (const overlay of overlays) overlay.settle();
}

export const createChromeState = () =>
  createStore<ChromeState>(() => ({ overlays: [], toast: null, dockHeight: 0 }));

import { createStore } from 'zustand/vanilla';
import type { LinkCheck } from '@/models/link';

export interface LinkState {
  text: string;
  checking: boolean;
  /** Always of the text now in the field. */
  result: LinkCheck | null;
  /** Rises each time another app shares text in. */
  sharedInCount: number;
}

export const createLinkState = () =>
  createStore<LinkState>(() => ({ text: '', checking: false, result: null, sharedInCount: 0 }));

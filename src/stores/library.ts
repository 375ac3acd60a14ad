import { createStore } from 'zustand/vanilla';

export interface LibraryState {
  loaded: boolean;
  /** Rises with every change. The records stay outside, so that a change copies none of them. */
  revision: number;
}

export const createLibraryState = () =>
  createStore<LibraryState>(() => ({ loaded: false, revision: 0 }));

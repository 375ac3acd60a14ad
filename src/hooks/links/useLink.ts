import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';

export const useLink = () => useStore(useApp().links.store);

export const useOnline = () => useStore(useApp().connection.store, ({ online }) => online);

export const useHasVerdict = () => useStore(useApp().links.store, ({ result }) => result !== null);

export const useSharedInCount = () =>
  useStore(useApp().links.store, ({ sharedInCount }) => sharedInCount);

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connection } from '@/ports';

export type ConnectionStore = StoreApi<Connection>;

// Wi-Fi is not assumed, so that nothing spends mobile data before the system has answered.
export const createConnectionState = (): ConnectionStore =>
  createStore<Connection>(() => ({ online: true, wifi: false }));

// AsyncStorageModule.java under AsyncStorage.native.ts
import { calls, nativeTurn } from '../android/calls';
import { device } from '../android/device';

const CURSOR_WINDOW_BYTES = 2 * 1024 ** 2;

const bytesOf = (value = '') => Buffer.byteLength(value);
const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

async function reachStore() {
  calls.storeCalls += 1;
  await nativeTurn();
  return device.store;
}

export default {
  getAllKeys: async () => [...(await reachStore()).keys()],
  async getItem(key: string) {
    const value = (await reachStore()).get(key);
    if (bytesOf(value) > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
    }
    return value || null;
  },
  async multiSet(entries: [string, string][]) {
    if (entries.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs');
    const store = await reachStore();
    const written = sum(entries.map(([, value]) => bytesOf(value)));
    const growth = written - sum(entries.map(([key]) => bytesOf(store.get(key))));
    if (device.freeBytes === 0 || device.storeBytes + growth > device.storeCapBytes) {
      return Promise.reject([new Error('database or disk is full (code 13 SQLITE_FULL)')]);
    }
    calls.storeBytesWritten += written;
    device.storeBytes += growth;
    entries.forEach(([key, value]) => store.set(key, value));
  },
  async multiRemove(keys: string[]) {
    const store = await reachStore();
    for (const key of keys) {
      device.storeBytes -= bytesOf(store.get(key));
      store.delete(key);
    }
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValuePort } from '@/ports';
import { guarded } from './errors';

export const keyValue: KeyValuePort = {
  keys: guarded(async () => [...(await AsyncStorage.getAllKeys())]),
  // `multiGet` pools the reads of a tick, so one unreadable row would fail them all.
  get: guarded((key) => AsyncStorage.getItem(key), 'unreadable'),
  setMany: guarded(async (entries) => {
    // `multiSet` throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  }),
  removeMany: guarded((keys) => AsyncStorage.multiRemove(keys)),
};

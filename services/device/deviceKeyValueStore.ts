import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';
import { runStorageOperation } from './runStorageOperation';

export const deviceKeyValueStore: KeyValueStore = {
  listKeys: (prefix) =>
    runStorageOperation('listKeys', async () => {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    }),

  readValues: (keys) =>
    runStorageOperation('readValues', async () => {
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    }),

  writeValue: (key, value) =>
    runStorageOperation('writeValue', () => AsyncStorage.setItem(key, value)),

  deleteKeys: (keys) =>
    runStorageOperation('deleteKeys', async () => {
      // multiRemove rejects an empty list on Android.
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    }),
};

import type { KeyValueStore } from '../../services/KeyValueStore';
import { runBrowserStorageOperation } from './runBrowserStorageOperation';

export const browserKeyValueStore: KeyValueStore = {
  listKeys: (prefix) =>
    Promise.resolve(Object.keys(localStorage).filter((key) => key.startsWith(prefix))),
  readValues: (keys) => Promise.resolve(keys.map((key) => localStorage.getItem(key))),
  writeValue: (key, value) => runBrowserStorageOperation(() => localStorage.setItem(key, value)),
  deleteKeys: (keys) =>
    runBrowserStorageOperation(() => keys.forEach((key) => localStorage.removeItem(key))),
};

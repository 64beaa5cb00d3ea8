import type { Cache } from '@pouch/core/device';
import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV({ id: 'cache' });

export const cache: Cache = {
  getItem: (key) => storage.getString(key) ?? null,
  setItem: (key, value) => storage.set(key, value),
  removeItem: (key) => void storage.remove(key),
  clear: () => storage.clearAll(),
};

import type { Secrets } from '@pouch/core/device';
import * as SecureStore from 'expo-secure-store';

// The background task must read the token on a locked phone, and no backup may carry it elsewhere.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};

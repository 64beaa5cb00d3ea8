import type { Secrets } from '@pouch/core/device';

/** A browser has no keychain. The content security policy keeps other scripts off the page. */
export const secrets: Secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve(localStorage.removeItem(key)),
};

import { customRandom, urlAlphabet } from 'nanoid';
import type { Device } from '../device';
import type { Notify, Push } from './push';

const TOKEN_KEY = 'local-push-token';
const TOKEN_LENGTH = 32;

export interface LocalPush extends Push {
  fire: Notify;
}

/** Push with no service behind it: the token is made up, and messages start on this phone. */
export function createLocalPush(
  { secrets, randomBytes }: Pick<Device, 'secrets' | 'randomBytes'>,
  requestPermission: Push['requestPermission'],
): LocalPush {
  const listeners = new Set<Notify>();
  return {
    requestPermission,
    async getToken() {
      const stored = await secrets.get(TOKEN_KEY);
      if (stored) return stored;
      const token = `local-${customRandom(urlAlphabet, TOKEN_LENGTH, randomBytes)()}`;
      await secrets.set(TOKEN_KEY, token);
      return token;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    fire: (message) => listeners.forEach((listener) => listener(message)),
  };
}

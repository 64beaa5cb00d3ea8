import { customRandom, urlAlphabet } from 'nanoid';
import type { Device } from '../device';

const DEVICE_KEY = 'sign-in-device-key';

export const newSecret = ({ randomBytes }: Device) => customRandom(urlAlphabet, 43, randomBytes)();

/** Outlives signing out. It opens nothing: it only keeps a stranger's tries off this device's limits. */
export async function readDeviceKey(device: Device) {
  const stored = await device.secrets.get(DEVICE_KEY);
  if (stored) return stored;
  const key = newSecret(device);
  await device.secrets.set(DEVICE_KEY, key);
  return key;
}

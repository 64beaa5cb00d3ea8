import type { Device } from '@pouch/core/device';
import { getRandomValues } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { cache } from './cache';
import { openDatabase } from './database';
import { serverUrl } from './environment';
import { secrets } from './secrets';

export const device: Device = {
  serverUrl,
  fetch: (request, init) => fetch(request, init),
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
  timezone: () => getCalendars()[0].timeZone ?? 'UTC',
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  openDatabase,
  secrets,
  cache,
};

import { googleAnswerSchema } from '@pouch/shared/sign-in/schemas';
import { z } from 'zod';
import { answer } from '../api/api';
import type { Client } from '../client';
import { newSecret, readDeviceKey } from './device-key';

// Stored, because a page reloads and Android may end the app while the browser is in front.
const VERIFIER_KEY = 'google-verifier';

interface GoogleStart {
  returnTo: string;
  sha256InBase64: (text: string) => Promise<string>;
}

/** Gives the address to open in the system's browser. */
export async function startGoogle({ api, device }: Client, start: GoogleStart) {
  const verifier = newSecret(device);
  const digest = await start.sha256InBase64(verifier);
  const challenge = digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
  const call = api.POST('/sign-in/google/start', { body: { challenge, returnTo: start.returnTo } });
  const { url } = await answer(call, z.object({ url: z.url({ protocol: /^https?$/ }) }));
  await device.secrets.set(VERIFIER_KEY, verifier);
  return url;
}

/**
 * Takes the code that the browser came back with. With none the person cancelled, and with no
 * verifier the link is not from a sign-in that this device began.
 */
export async function finishGoogle(client: Client, code: string | undefined) {
  const { api, device } = client;
  const verifier = await device.secrets.get(VERIFIER_KEY);
  await device.secrets.remove(VERIFIER_KEY);
  if (!code || !verifier) return { outcome: 'cancelled' } as const;

  const body = { code, verifier, deviceKey: await readDeviceKey(device) };
  const result = await answer(api.POST('/sign-in/google/finish', { body }), googleAnswerSchema);
  if (!('token' in result)) return { outcome: 'needs-code', ...result } as const;
  await client.signIn(result.token);
  return { outcome: 'signed-in' } as const;
}

import { tokenAnswerSchema } from '@pouch/shared/sign-in/schemas';
import { z } from 'zod';
import type { Account } from '../account';
import { answer } from '../api/api';
import type { Client } from '../client';
import { readDeviceKey } from './device-key';

export async function sendCode({ api, device }: Client, email: string) {
  const body = { email, deviceKey: await readDeviceKey(device) };
  await answer(api.POST('/sign-in/send-code', { body }), z.undefined());
}

/** A code works once, so its token is kept for a retry until the account has opened. */
const unopened = new WeakMap<Client, { key: string; token: string }>();

export async function signInByCode(
  client: Client,
  proof: { email: string; code: string; password?: string; googleTicket?: string },
) {
  const body = { ...proof, deviceKey: await readDeviceKey(client.device) };
  const key = JSON.stringify(body);
  const earlier = unopened.get(client);
  const { token } =
    earlier?.key === key
      ? earlier
      : await answer(client.api.POST('/sign-in/code', { body }), tokenAnswerSchema);
  unopened.set(client, { key, token });
  await client.signIn(token);
  unopened.delete(client);
}

export async function signInByPassword(client: Client, proof: { email: string; password: string }) {
  const body = { ...proof, deviceKey: await readDeviceKey(client.device) };
  const { token } = await answer(client.api.POST('/sign-in/password', { body }), tokenAnswerSchema);
  await client.signIn(token);
}

export async function changePassword(account: Account, change: { code: string; password: string }) {
  const body = { ...change, deviceKey: await readDeviceKey(account.device) };
  await account.adopt(account.api.PUT('/me/password', { body }));
}

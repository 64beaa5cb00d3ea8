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

export async function signInByCode(
  client: Client,
  proof: { email: string; code: string; password?: string; googleTicket?: string },
) {
  const body = { ...proof, deviceKey: await readDeviceKey(client.device) };
  const { token } = await answer(client.api.POST('/sign-in/code', { body }), tokenAnswerSchema);
  await client.signIn(token);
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

import { z } from 'zod';
import type { Account } from '../account';
import { answer } from '../api/api';
import type { Client } from '../client';

/** Works offline. A session that the server does not hear about ends when it expires. */
export async function signOut(client: Client, account: Account) {
  await client.signOut();
  await account.api.DELETE('/sessions/current').catch(() => undefined);
}

/** Needs the server: the phone stays signed in unless every session has really ended. */
export async function signOutEverywhere(client: Client, account: Account) {
  await answer(account.api.DELETE('/sessions'), z.undefined());
  await client.signOut();
}

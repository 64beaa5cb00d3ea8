import { createHash } from 'node:crypto';
import { startOpenIdProvider } from '@pouch/server/sign-in/google/testing';
import { newAddress, signInSteps } from '@pouch/server/sign-in/testing';
import { startTestServer } from '@pouch/server/testing/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';
import { sendCode, signInByCode } from './by-email';
import { finishGoogle, startGoogle } from './by-google';
import { signOut } from './sign-out';

let google, server;
beforeAll(async () => {
  google = await startOpenIdProvider();
  server = await startTestServer({ env: google.env });
});
afterAll(() => Promise.all([server.close(), google.close()]));

test('a phone that has signed out and restarted still gets in while strangers are refused', async () => {
  const [phone, steps, email] = [await openTestPhone(server), signInSteps(server), newAddress()];
  async function signIn() {
    await sendCode(phone.client, email);
    await signInByCode(phone.client, { email, code: server.inbox.codeFor(email) });
    return phone.account;
  }
  const account = await signIn();
  await signOut(phone.client, account);
  expect((await steps.me(account.token)).status).toBe(401);
  await phone.restart();

  await Promise.all(Array.from({ length: 5 }, () => steps.enter(email, '000000')));
  expect((await steps.enter(email, '000000')).status).toBe(429);
  expect((await signIn()).id).toBe(account.id);
  phone.client.stop();
});

test('a Google link signs in only the phone that began it, also after the app was ended', async () => {
  const [phone, other] = [await openTestPhone(server), await openTestPhone(server)];
  const email = newAddress('gmail.com');
  google.answerWith({ sub: '1001', email, email_verified: true });
  const start = {
    returnTo: 'pouchtracker://google',
    sha256InBase64: async (text) => createHash('sha256').update(text).digest('base64'),
  };
  const follow = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location');
  const link = await follow(await follow(await startGoogle(phone.client, start)));
  const code = new URL(link).searchParams.get('code');

  expect(await finishGoogle(other.client, code)).toEqual({ outcome: 'cancelled' });
  await startGoogle(other.client, start);
  await expect(finishGoogle(other.client, code)).rejects.toMatchObject({ code: 'google_expired' });

  await phone.restart();
  await finishGoogle(phone.client, code);
  expect(phone.account.me.getState().email).toBe(email);
  phone.client.stop();
});

test('a code still signs in when the connection drops just after it was accepted', async () => {
  let isCutOff = true;
  const phone = await openTestPhone(server, undefined, {
    fetch: (request, init) =>
      isCutOff && request.url.endsWith('/me') ? Promise.reject(new Error()) : fetch(request, init),
  });
  const email = newAddress();
  await sendCode(phone.client, email);
  const proof = { email, code: server.inbox.codeFor(email) };
  await expect(signInByCode(phone.client, proof)).rejects.toThrow('needs a connection');
  isCutOff = false;
  await signInByCode(phone.client, proof);
  expect(phone.account.me.getState().email).toBe(email);

  await phone.client.signOut();
  await expect(signInByCode(phone.client, proof)).rejects.toThrow('wrong or has expired');
});

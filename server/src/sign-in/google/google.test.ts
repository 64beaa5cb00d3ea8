import { generateKeyPairSync, sign } from 'node:crypto';
import { MINUTE_MS } from '@pouch/shared/days';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { hashToken, randomToken } from '../../sessions/sessions';
import { startTestServer } from '../../testing/test-server';
import { newAddress, otherThan, signInSteps } from '../testing';
import { startOpenIdProvider } from './testing';

const APP = 'pouchtracker://google';
let google, server, steps, person, verifier;

const start = (returnTo = APP) =>
  server.call('POST', '/sign-in/google/start', { challenge: hashToken(verifier), returnTo });
const visit = (url) => fetch(url, { redirect: 'manual', headers: { accept: 'text/html' } });
const redirectOf = async (url) => new URL((await visit(url)).headers.get('location'));
const finish = (code, proof = verifier) =>
  server.call('POST', '/sign-in/google/finish', { code, verifier: proof });

async function callbackFor(claims) {
  google.answerWith(claims);
  return redirectOf((await start()).body.url);
}
const handBackFor = async (claims) =>
  (await redirectOf(await callbackFor(claims))).searchParams.get('code');
const signIn = async (claims) => finish(await handBackFor(claims));
const idOf = async (token) => (await steps.me(token)).body.id;

beforeAll(async () => {
  google = await startOpenIdProvider();
  server = await startTestServer({ env: google.env });
  steps = signInSteps(server);
});
afterAll(() => Promise.all([server.close(), google.close()]));
beforeEach(() => {
  server.setTime(undefined);
  verifier = randomToken();
  person = { sub: randomToken(), email: newAddress('gmail.com'), email_verified: true };
});

test('Google being down, before or during a sign-in, asks for a retry that then works', async () => {
  const retry = { code: 'google_failed', message: expect.stringMatching(/Try again/) };
  await google.whileDown(async () => expect(await start()).toEqual({ status: 503, body: retry }));
  const code = await handBackFor(person);
  await google.whileDown(async () => expect((await finish(code)).body).toEqual(retry));
  expect((await signIn(person)).status).toBe(200);
});

describe('the way there and back', () => {
  test('carries state, nonce and PKCE, and hands back a code that is not a session', async () => {
    const page = new URL((await start()).body.url);
    expect(Object.fromEntries(page.searchParams)).toMatchObject({
      response_type: 'code',
      scope: 'openid email',
      redirect_uri: `${server.url}/sign-in/google/callback`,
      state: expect.stringMatching(/.{43}/),
      nonce: expect.stringMatching(/.{43}/),
      code_challenge_method: 'S256',
    });
    google.answerWith(person);
    const back = await redirectOf(await redirectOf(page));
    expect(back.href).toMatch(/^pouchtracker:\/\/google\?code=[\w-]{43}$/);
    const code = back.searchParams.get('code');
    expect((await steps.me(code)).status).toBe(401);
    const me = await steps.me((await finish(code)).body.token);
    expect(me.body).toMatchObject({ email: person.email, profile: null });
  });

  test('cancelling returns to the app with nothing', async () => {
    expect((await redirectOf(await callbackFor('cancel'))).href).toBe(APP);
  });

  test.each([
    () => 'https://app.example/google',
    () => 'otherapp://google',
    () => `${APP}/more`,
    (own) => `${own}.example/google`,
    (own) => `${own}@app.example/google`,
    (own) => `${own}/google?next=1`,
  ])('refuses a foreign return address (%#)', async (addressOf) => {
    expect((await start(addressOf(server.url))).body.code).toBe('foreign_return_address');
  });

  test('refuses a wrong or missing state, and a replayed callback', async () => {
    const callback = await callbackFor(person);
    for (const state of [randomToken(), '', '\0']) {
      const altered = new URL(callback);
      altered.searchParams.set('state', state);
      expect((await visit(altered)).status).toBe(400);
    }
    expect((await visit(callback)).status).toBe(302);
    const replayed = await fetch(callback, { headers: { accept: 'text/html' } });
    expect([replayed.status, await replayed.text()]).toEqual([
      400,
      'That Google sign-in has expired. Please try again from the app.',
    ]);
  });

  test("refuses Google's code for one visit when it arrives with another's state", async () => {
    const [first, second] = [await callbackFor(person), await callbackFor(person)];
    second.searchParams.set('code', first.searchParams.get('code'));
    const code = (await redirectOf(second)).searchParams.get('code');
    expect((await finish(code)).body.code).toBe('google_failed');
  });

  test('the hand-back code needs its verifier, and works once', async () => {
    const code = await handBackFor(person);
    expect((await finish(code, randomToken())).body.code).toBe('google_expired');
    expect((await finish(code, hashToken(verifier))).body.code).toBe('google_expired');
    const both = await Promise.all([finish(code), finish(code)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('the hand-back code lasts two minutes, and a visit fifteen', async () => {
    const code = await handBackFor(person);
    server.setTime(server.now() + 2 * MINUTE_MS);
    expect((await finish(code)).body.code).toBe('google_expired');

    const callback = await callbackFor(person);
    server.setTime(server.now() + 15 * MINUTE_MS);
    const late = (await redirectOf(callback)).searchParams.get('code');
    expect((await finish(late)).body.code).toBe('google_expired');
  });
});

describe('the ID token is refused', () => {
  const refused = { status: 400, body: { code: 'google_failed' } };

  test.each([
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://issuer.example' }],
    ['with another nonce', { nonce: 'another' }],
    ['with no nonce', { nonce: undefined }],
    ['when expired', { exp: Math.floor(Date.now() / 1000) - 600 }],
    ['with no address', { email: undefined }],
  ])('%s', async (_name, claims) => {
    expect(await signIn({ ...person, ...claims })).toMatchObject(refused);
  });

  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const encode = (bytes) => Buffer.from(bytes).toString('base64url');
  test.each([
    [
      'signed by another key',
      (head, body) => [head, body, encode(sign('sha256', `${head}.${body}`, privateKey))],
    ],
    ['unsigned', (_head, body) => [encode('{"alg":"none"}'), body, '']],
  ])('when %s', async (_name, alter) => {
    google.service.once('beforeResponse', ({ body }) => {
      body.id_token = alter(...body.id_token.split('.')).join('.');
    });
    expect(await signIn(person)).toMatchObject(refused);
  });
});

describe('a Google identity', () => {
  test('stays with its account when its address changes', async () => {
    const id = await idOf((await signIn(person)).body.token);
    const other = await server.signUp({ email: newAddress('gmail.com') });
    expect(await idOf((await signIn({ ...person, email: other.email })).body.token)).toBe(id);
  });

  test.each([
    ['Gmail', 'gmail.com', {}],
    ['Workspace', 'example.com', { hd: 'example.com' }],
  ])('joins the account of a verified %s address', async (_name, domain, claims) => {
    const user = await server.signUp({ email: newAddress(domain) });
    const { body } = await signIn({ ...person, ...claims, email: user.email.toUpperCase() });
    expect(await idOf(body.token)).toBe(user.id);
  });

  test.each([
    ['unverified', 'gmail.com', { email_verified: false }],
    ['unverified in a Workspace', 'example.com', { email_verified: 'false', hd: 'example.com' }],
    ['verified but not run by Google', 'notgmail.com', {}],
  ])('confirms once by code an address that is %s', async (_name, domain, claims) => {
    const { id, email } = await server.signUp({ email: newAddress(domain) });
    const visitor = { ...person, ...claims, email };
    const { body } = await signIn(visitor);
    expect(body).toEqual({ email, googleTicket: expect.any(String) });

    const code = await steps.codeFor(email);
    expect((await steps.enter(email, otherThan(code), body)).status).toBe(400);
    expect((await signIn(visitor)).body).not.toHaveProperty('token');
    expect(await idOf((await steps.enter(email, code, body)).body.token)).toBe(id);
    expect(await idOf((await signIn(visitor)).body.token)).toBe(id);
  });

  test("that claims somebody's address gains nothing when they later sign up", async () => {
    const claimant = { ...person, email_verified: false };
    const { googleTicket } = (await signIn(claimant)).body;
    await steps.signIn(claimant.email);
    await steps.signIn(newAddress(), { googleTicket });
    expect((await signIn(claimant)).body).not.toHaveProperty('token');
  });

  test('does not take over the account of another identity with the same address', async () => {
    await signIn(person);
    expect((await signIn({ ...person, sub: randomToken() })).body).toHaveProperty('googleTicket');
  });

  test("signs in while a stranger's tries have closed the other ways", async () => {
    const { email } = person;
    await Promise.all(Array.from({ length: 5 }, () => steps.enter(email, '000000')));
    await Promise.all(Array.from({ length: 10 }, () => steps.tryPassword(email, 'a guess')));
    expect((await steps.enter(email, '000000')).status).toBe(429);
    expect((await steps.tryPassword(email, 'a guess')).status).toBe(429);
    expect((await signIn(person)).body).toHaveProperty('token');
  });
});

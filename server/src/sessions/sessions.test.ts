import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pouch/shared/days';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { parse } from 'yaml';
import { forgetExpired } from '../sign-in/forget-expired';
import { knownDevices, signInCodes, signInTries } from '../sign-in/tables';
import { newAddress, signInSteps } from '../sign-in/testing';
import { startTestServer } from '../testing/test-server';
import { hashToken, openSession, randomToken } from './sessions';
import { sessions } from './tables';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /sign-in/send-code',
  'POST /sign-in/code',
  'POST /sign-in/password',
  'POST /sign-in/google/start',
  'GET /sign-in/google/callback',
  'POST /sign-in/google/finish',
];

let server, steps;
const statusOf = async (token) => (await steps.me(token)).status;
const daysLater = (days) => server.setTime(server.now() + days * DAY_MS);

beforeAll(async () => {
  server = await startTestServer();
  steps = signInSteps(server);
});
afterAll(() => server.close());

test('every route in the OpenAPI document but the public ones answers 401 without a valid token', async () => {
  const file = new URL('../../../packages/api-spec/openapi.yaml', import.meta.url);
  const open = new Set();
  let guarded = 0;
  for (const [path, operations] of Object.entries(parse(await readFile(file, 'utf8')).paths)) {
    for (const method of Object.keys(operations).map((name) => name.toUpperCase())) {
      for (const token of [undefined, randomToken()]) {
        const url = path.replace(/\{\w+\}/g, randomUUID());
        const { status } = await server.callerWith(token)(method, url);
        if (status === 401) guarded++;
        else open.add(`${method} ${path}`);
      }
    }
  }
  expect([...open].sort()).toEqual([...PUBLIC_ROUTES].sort());
  expect(guarded).toBeGreaterThan(20);
});

test('a token is stored as a hash, which is no token itself', async () => {
  const { token } = await server.signUp();
  const stored = JSON.stringify(await server.context.db.select().from(sessions));
  expect(stored).toContain(hashToken(token));
  expect(stored).not.toContain(token);
  expect(await statusOf(hashToken(token))).toBe(401);
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const { token } = await server.signUp();
  for (let round = 0; round < 3; round++) {
    daysLater(89);
    expect(await statusOf(token)).toBe(200);
  }
  daysLater(90);
  expect(await steps.me(token)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

test.each([
  ['/sessions/current', [401, 200, 200]],
  ['/sessions', [401, 401, 200]],
])('DELETE %s leaves this device, another, and another account at %j', async (url, statuses) => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const tokens = [user.token, await openSession(server.context, user.id), other.token];
  const ended = vi.fn();
  server.context.events.once('sessions-ended', ended);
  expect((await user.call('DELETE', url)).status).toBe(204);
  expect(await Promise.all(tokens.map(statusOf))).toEqual(statuses);
  expect(ended).toHaveBeenCalledWith(user.id);
});

test('tidying removes what has expired and nothing else', async () => {
  const { db } = server.context;
  const count = () =>
    Promise.all(
      [sessions, signInCodes, signInTries, knownDevices].map((table) => db.$count(table)),
    );
  async function leaveRows() {
    const email = newAddress();
    await steps.signIn(email, { deviceKey: randomToken() });
    await steps.send(email);
  }
  await leaveRows();
  daysLater(365);
  await leaveRows();
  await forgetExpired(server.context);
  expect(await count()).toEqual([1, 1, 4, 1]);
});

test('with no Google settings, starting says so', async () => {
  const body = { challenge: randomToken(), returnTo: 'pouchtracker://google' };
  const answer = await server.call('POST', '/sign-in/google/start', body);
  expect(answer.body.message).toMatch(/not set up on this server/);
});

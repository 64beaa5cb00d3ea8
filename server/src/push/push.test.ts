import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { hashToken, openSession } from '../sessions/sessions';
import { sessions } from '../sessions/tables';
import { startTestServer } from '../testing/test-server';
import { pushTokens } from './tables';

let server, user, token;
const save = (call, value = token) => call('PUT', '/push-token', { token: value, platform: 'ios' });
const secondPhone = async () => server.callerWith(await openSession(server.context, user.id));
async function tokensOf({ id }) {
  const rows = await server.context.db.select().from(pushTokens).where(eq(pushTokens.userId, id));
  return rows.map((row) => row.token).sort();
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  token = randomUUID();
});

test('each phone keeps one token, its latest', async () => {
  expect((await save(user.call, `a-old-${token}`)).status).toBe(204);
  await save(user.call, `a-new-${token}`);
  await save(await secondPhone(), `b-${token}`);
  expect(await tokensOf(user)).toEqual([`a-new-${token}`, `b-${token}`]);
});

test('saves that arrive together leave one token', async () => {
  const answers = await Promise.all([1, 2, 3, 4].map((n) => save(user.call, `${n}-${token}`)));
  expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  expect(await tokensOf(user)).toHaveLength(1);
});

test('a token moves to whoever signs in on that phone', async () => {
  const next = await server.signUp();
  await save(user.call);
  await save(next.call);
  await user.call('DELETE', '/push-token');
  expect(await tokensOf(user)).toEqual([]);
  expect(await tokensOf(next)).toEqual([token]);
});

test("turning notifications off removes this phone's token only", async () => {
  await save(user.call, `a-${token}`);
  await save(await secondPhone(), `b-${token}`);
  expect((await user.call('DELETE', '/push-token')).status).toBe(204);
  expect(await tokensOf(user)).toEqual([`b-${token}`]);
});

test('a token goes when its session ends', async () => {
  await save(user.call);
  await server.context.db.delete(sessions).where(eq(sessions.tokenHash, hashToken(user.token)));
  expect(await tokensOf(user)).toEqual([]);
});

test.each([
  [{ token: '', platform: 'ios' }, 'token'],
  [{ token: 'a\u0000b', platform: 'ios' }, 'token'],
  [{ token: 'a'.repeat(1025), platform: 'ios' }, 'token'],
  [{ token: 'a', platform: 'pager' }, 'platform'],
])('refuses bad input and names the field (%#)', async (body, field) => {
  expect(await user.call('PUT', '/push-token', body)).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', field },
  });
});

import { CLOSE_CODES } from '@pouch/shared/realtime/protocol';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { befriend } from '../friends/test-friends';
import { friendships } from '../friends/tables';
import { startTestServer } from '../testing/test-server';
import { connectAs } from './test-socket';

const PATIENTLY = { timeout: 20_000 };

// Users call the first server, and their sockets are on the second.
let first, second;
const signUp = (fields) => first.signUp({ premium: true, ...fields });

beforeAll(async () => {
  first = await startTestServer();
  second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl } });
});
afterAll(async () => {
  await second.close();
  await first.close();
});

test("a friend request and a friend's pouch cross from one server to the other", async () => {
  const [ada, bo] = [await signUp({ displayName: 'Ada', shareWithFriends: true }), await signUp()];
  const line = await connectAs(second.url, bo.token);
  await ada.call('PUT', `/friends/${bo.handle}/request`);
  await expect
    .poll(line.take, PATIENTLY)
    .toContainEqual({ type: 'friend-request', from: { handle: ada.handle, displayName: 'Ada' } });
  await befriend(ada, bo);
  await expect.poll(line.take, PATIENTLY).toEqual([{ type: 'friends-changed' }]);
  await ada.addEntries([{ loggedAt: first.now() }]);
  await expect.poll(line.take, PATIENTLY).toEqual([{ type: 'friends-changed' }]);
});

test('signing out and deleting close sockets on the other server', async () => {
  const [ada, bo] = [await signUp(), await signUp()];
  const codes = [];
  for (const { token } of [ada, bo]) {
    void (await connectAs(second.url, token)).closed.then((code) => codes.push(code));
  }
  await ada.call('DELETE', '/sessions/current');
  await bo.call('DELETE', '/me');
  await expect.poll(() => codes, PATIENTLY).toEqual([CLOSE_CODES.signedOut, CLOSE_CODES.signedOut]);
});

test('a server that lost its listening connection catches up on what it missed', async () => {
  const [ada, bo] = [await signUp(), await signUp()];
  const line = await connectAs(second.url, bo.token);
  const { db } = first.context;
  await db
    .insert(friendships)
    .values({ requesterId: ada.id, addresseeId: bo.id, status: 'pending', createdAt: new Date() });
  await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'`);
  await expect.poll(line.take, PATIENTLY).toContainEqual({ type: 'friends-changed' });
});

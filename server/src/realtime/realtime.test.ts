import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CLOSE_CODES } from '@pouch/shared/realtime/protocol';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { entitlements } from '../billing/tables';
import { befriend } from '../friends/test-friends';
import { openSession } from '../sessions/sessions';
import { PING_EVERY_MS, PUBLISH_EVERY_MS } from './routes';
import { SOCKET_LIMITS } from './sockets';
import { startBeatServer } from './test-beat';
import { connectAs, openTestSocket } from './test-socket';

const NOW = '2026-09-16T12:00:00Z';

let server, ada, bo;
const connect = (user, options) => connectAs(server.url, user.token, options);

async function closeCodeAfter(...frames) {
  const { socket, closed } = await openTestSocket(server.url);
  for (const frame of frames) socket.send(frame);
  return closed;
}

beforeAll(async () => {
  server = await startBeatServer(NOW);
});
afterAll(() => server.close());
beforeEach(async () => {
  const fields = { premium: true, lastSyncedAt: new Date(NOW) };
  ada = await server.signUp({ ...fields, displayName: 'Ada' });
  bo = await server.signUp({ ...fields, displayName: 'Bo' });
});
afterEach(() => vi.restoreAllMocks());

describe('messages', () => {
  test("a request reaches each of the addressee's phones once, with who sent it", async () => {
    const phones = [await connect(bo), await connect(bo)];
    for (let repeat = 0; repeat < 2; repeat++) {
      await ada.call('PUT', `/friends/${bo.handle}/request`);
      await server.settle();
    }
    for (const phone of phones) {
      expect(await phone.take()).toEqual([
        { type: 'friends-changed' },
        { type: 'friend-request', from: { handle: ada.handle, displayName: 'Ada' } },
      ]);
    }
  });

  test('a friend joining the leaderboard is announced, and so is their leaving it', async () => {
    await befriend(ada, bo);
    await server.settle();
    const line = await connect(ada);
    for (const showOnLeaderboard of [true, false]) {
      await bo.call('PATCH', '/me', { showOnLeaderboard });
      await server.settle();
      expect(await line.take()).toEqual([{ type: 'leaderboard-changed' }]);
    }
  });

  test('writes publish nothing themselves, and a beat carries thousands in one statement', async () => {
    const line = await connect(ada);
    await server.settle();
    const run = vi.spyOn(server.context.database, 'run');
    const publications = () => run.mock.calls.filter(([{ text }]) => text.includes('pg_notify'));
    for (let user = 0; user < 2000; user++) {
      server.context.events.emit('progress-changed', randomUUID());
    }
    for (let pouch = 0; pouch < 5; pouch++) await ada.addEntries([{ loggedAt: NOW }]);
    expect(publications()).toHaveLength(0);
    vi.advanceTimersByTime(3 * PUBLISH_EVERY_MS);
    expect(publications()).toHaveLength(1);
    await server.settle();
    expect(await line.take()).toEqual([{ type: 'leaderboard-changed' }]);
  });

  test.each(['publish_notices', 'friends_and_self'])('outlive a failure of %s', async (failing) => {
    const line = await connect(bo);
    await ada.call('PUT', `/friends/${bo.handle}/request`);
    const { database } = server.context;
    const run = database.run;
    const spy = vi.spyOn(database, 'run').mockImplementation((statement, values) => {
      if (statement.name !== failing) return run(statement, values);
      spy.mockRestore();
      return Promise.reject(new Error('The connection was lost.'));
    });
    vi.advanceTimersByTime(PUBLISH_EVERY_MS);
    await expect.poll(() => vi.isMockFunction(database.run)).toBe(false);
    await server.settle();
    expect((await line.take()).map(({ type }) => type)).toContain('friend-request');
  });
});

describe('a socket is closed', () => {
  test('on sign-out, but not those of other sessions', async () => {
    const other = await connect({ token: await openSession(server.context, ada.id) });
    const line = await connect(ada);
    await ada.call('DELETE', '/sessions/current');
    await server.settle();
    expect(await line.closed).toBe(CLOSE_CODES.signedOut);
    expect(await other.take()).toEqual([]);
  });

  test('on deletion, and cannot be opened again', async () => {
    const line = await connect(ada);
    await ada.call('DELETE', '/me');
    await server.settle();
    expect(await line.closed).toBe(CLOSE_CODES.signedOut);
    await expect(connect(ada)).rejects.toThrow(`${CLOSE_CODES.signedOut}`);
  });

  test('when Premium lapses, and cannot be opened again', async () => {
    const line = await connect(ada);
    const { db } = server.context;
    await db.update(entitlements).set({ state: 'expired' }).where(eq(entitlements.userId, ada.id));
    vi.advanceTimersByTime(PING_EVERY_MS);
    expect(await line.closed).toBe(CLOSE_CODES.premiumRequired);
    await expect(connect(ada)).rejects.toThrow(`${CLOSE_CODES.premiumRequired}`);
  });

  test('when it stops answering pings', async () => {
    const [silent, alive] = [await connect(ada, { autoPong: false }), await connect(bo)];
    vi.advanceTimersByTime(PING_EVERY_MS);
    await server.settle();
    await alive.take();
    vi.advanceTimersByTime(PING_EVERY_MS);
    expect(await silent.closed).toBe(1006);
    expect(await alive.take()).toEqual([]);
  });

  test('when it says anything but one greeting with a live token', async () => {
    const greeting = JSON.stringify({ token: ada.token });
    expect(await closeCodeAfter('{"token":"wrong"}')).toBe(CLOSE_CODES.signedOut);
    for (const frames of [
      ['{'],
      ['null'],
      ['{"token":1}'],
      [Buffer.of(255)],
      [greeting, greeting],
    ]) {
      expect(await closeCodeAfter(...frames)).toBe(CLOSE_CODES.badMessage);
    }
    expect(await closeCodeAfter('x'.repeat(SOCKET_LIMITS.messageBytes + 1))).toBe(1009);
  });

  test('when it says nothing', async () => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    const { closed } = await openTestSocket(server.url);
    const [expire] = timers.mock.calls.findLast(([, ms]) => ms === SOCKET_LIMITS.greetingMs);
    expire();
    expect(await closed).toBe(CLOSE_CODES.noGreeting);
  });

  test('when the account has too many, until one of them goes', async () => {
    const lines = await Promise.all(
      Array.from({ length: SOCKET_LIMITS.perAccount }, () => connect(ada)),
    );
    await expect(connect(ada)).rejects.toThrow(`${CLOSE_CODES.tooManySockets}`);
    lines[0].socket.close();
    await lines[0].closed;
    expect(await (await connect(ada)).take()).toEqual([]);
  });

  test.each(['/health', '/realtime?token=secret'])('when it asks for %s', async (path) => {
    const [error] = await once(new WebSocket(new URL(path, server.url)), 'error');
    expect(error.message).toBe('socket hang up');
  });
});

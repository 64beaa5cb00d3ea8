import { randomUUID } from 'node:crypto';
import { MAX_BLOCKED, MAX_FRIENDS, MAX_LISTED_REQUESTS } from '@pouch/shared/friends/schemas';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { goals } from '../goals/tables';
import { startTestServer } from '../testing/test-server';
import { blocks, friendships } from './tables';
import { befriend } from './test-friends';

const NOW = '2026-09-16T03:00:00Z';
const EMPTY = { friends: [], incoming: [], sent: [], blocked: [] };

let server, ada, bo;
const member = (fields) => server.signUp({ premium: true, ...fields });
const ask = (from, to) => from.call('PUT', `/friends/${to.handle}/request`);
const answer = (by, to, how) => by.call('POST', `/friends/${to.handle}/${how}`);
const block = (by, who) => by.call('PUT', `/blocks/${who.handle}`);
const unblock = (by, who) => by.call('DELETE', `/blocks/${who.handle}`);
const finds = async (by, who) =>
  (await by.call('GET', `/people?handle=${who.handle}`)).body.person !== null;

/** The handles on each of the user's lists. */
async function listsOf(user) {
  const { body } = await user.call('GET', '/friends');
  const lists = Object.entries(body).map(([name, list]) => [name, list.map((p) => p.handle)]);
  return Object.fromEntries(lists);
}

async function addStrangers(count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await server.context.db.insert(users).values(ids.map((id) => ({ id, handle: id.slice(-12) })));
  return ids;
}

beforeAll(async () => {
  server = await startTestServer();
  server.setTime(NOW);
});
afterAll(() => server.close());
beforeEach(async () => {
  [ada, bo] = [await member({ displayName: 'Ada' }), await member({ displayName: 'Bo' })];
});

describe('search', () => {
  test('finds a whole handle however it is typed, and gives a handle and a name only', async () => {
    const typed = encodeURIComponent(` @${bo.handle.toUpperCase()} `);
    expect((await ada.call('GET', `/people?handle=${typed}`)).body).toEqual({
      person: { handle: bo.handle, displayName: 'Bo' },
    });
    expect(await finds(ada, { handle: bo.handle.slice(0, -1) })).toBe(false);
    expect(await finds(ada, { handle: `${bo.handle.slice(0, -1)}_` })).toBe(false);
  });

  test.each(['', 'ab', '%25%25%25', 'a%00bc', 'x'.repeat(21)])('refuses %j', async (handle) => {
    const { status, body } = await ada.call('GET', `/people?handle=${handle}`);
    expect([status, body.field]).toEqual([400, 'handle']);
  });
});

describe('requests', () => {
  test('one is sent, repeated harmlessly, accepted, and ended by either side', async () => {
    await ask(ada, bo);
    expect((await ask(ada, bo)).body.sent).toEqual([{ handle: bo.handle, displayName: 'Bo' }]);
    expect(await listsOf(bo)).toEqual({ ...EMPTY, incoming: [ada.handle] });
    await answer(bo, ada, 'accept');
    await answer(bo, ada, 'decline');
    expect(await listsOf(ada)).toEqual({ ...EMPTY, friends: [bo.handle] });
    await bo.call('DELETE', `/friends/${ada.handle}`);
    expect([await listsOf(ada), await listsOf(bo)]).toEqual([EMPTY, EMPTY]);
  });

  test('only its addressee can accept it, and not once it is withdrawn', async () => {
    await ask(ada, bo);
    expect((await answer(ada, bo, 'accept')).body.code).toBe('no_request');
    await ada.call('DELETE', `/friends/${bo.handle}`);
    expect((await answer(bo, ada, 'accept')).body.code).toBe('no_request');
    expect(await listsOf(bo)).toEqual(EMPTY);
  });

  test('a declined one looks pending to its sender, and asking again does not revive it', async () => {
    await ask(ada, bo);
    await answer(bo, ada, 'decline');
    await ask(ada, bo);
    expect(await listsOf(ada)).toEqual({ ...EMPTY, sent: [bo.handle] });
    expect(await listsOf(bo)).toEqual(EMPTY);
    await ask(bo, ada);
    expect(await listsOf(ada)).toEqual({ ...EMPTY, friends: [bo.handle] });
  });

  test('crossed ones make one friendship, also at the same moment', async () => {
    const answers = await Promise.all([1, 2, 3].flatMap(() => [ask(ada, bo), ask(bo, ada)]));
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(200));
    expect(await listsOf(ada)).toEqual({ ...EMPTY, friends: [bo.handle] });
  });

  test('are refused for yourself, for nobody, and before onboarding', async () => {
    expect((await ask(ada, ada)).body.code).toBe('own_handle');
    expect((await ask(ada, { handle: 'nobody' })).status).toBe(404);
    expect((await ask(await member({ handle: null }), bo)).body.code).toBe('no_profile');
  });

  test('stop at the limit of friends, also when sent in parallel', async () => {
    const others = await addStrangers(MAX_FRIENDS - 1);
    const accepted = { addresseeId: ada.id, status: 'accepted', createdAt: new Date(NOW) };
    await server.context.db
      .insert(friendships)
      .values(others.map((requesterId) => ({ ...accepted, requesterId })));
    const [cy, di] = [await member(), await member()];
    const answers = await Promise.all([ask(ada, bo), ask(ada, cy)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    await ask(di, ada);
    expect((await answer(ada, di, 'accept')).body.code).toBe('too_many_friends');
  });

  test('a flood of them is listed in part, and takes up no room', async () => {
    const others = await addStrangers(MAX_FRIENDS + 1);
    const pending = { addresseeId: ada.id, status: 'pending', createdAt: new Date(NOW) };
    await server.context.db
      .insert(friendships)
      .values(others.map((requesterId) => ({ ...pending, requesterId })));
    const { status, body } = await ask(ada, bo);
    expect([status, body.incoming.length]).toEqual([200, MAX_LISTED_REQUESTS]);
  });
});

describe('blocks', () => {
  test('one ends a friendship for good, and lifting it only lets the two find each other', async () => {
    await befriend(ada, bo);
    await block(ada, bo);
    expect(await listsOf(ada)).toEqual({ ...EMPTY, blocked: [bo.handle] });
    expect([await finds(ada, bo), await finds(bo, ada)]).toEqual([false, false]);
    expect((await ask(ada, bo)).body.code).toBe('blocked_by_you');
    await unblock(ada, bo);
    expect([await listsOf(ada), await listsOf(bo)]).toEqual([EMPTY, EMPTY]);
    expect([await finds(ada, bo), await finds(bo, ada)]).toEqual([true, true]);
  });

  test('one wins over a request made at the same moment', async () => {
    await Promise.all([ask(bo, ada), block(ada, bo), ask(bo, ada)]);
    expect(await listsOf(ada)).toEqual({ ...EMPTY, blocked: [bo.handle] });
    expect(await listsOf(bo)).toEqual(EMPTY);
  });

  test('each of two mutual ones holds until its own maker lifts it', async () => {
    await block(ada, bo);
    await block(bo, ada);
    expect(await listsOf(ada)).toEqual({ ...EMPTY, blocked: [bo.handle] });
    expect(await listsOf(bo)).toEqual(EMPTY);
    await unblock(ada, bo);
    expect(await listsOf(bo)).toEqual({ ...EMPTY, blocked: [ada.handle] });
    expect([await finds(ada, bo), (await ask(ada, bo)).status]).toEqual([false, 404]);
    await unblock(bo, ada);
    expect((await ask(ada, bo)).status).toBe(200);
  });

  test('stop at their limit', async () => {
    const others = await addStrangers(MAX_BLOCKED);
    await server.context.db
      .insert(blocks)
      .values(others.map((blockedId) => ({ blockerId: ada.id, blockedId })));
    expect((await block(ada, bo)).body.code).toBe('too_many_blocked');
  });
});

describe("friends' use", () => {
  const open = { shareWithFriends: true, showOnLeaderboard: true };

  test('is counted on their own days, without deleted entries, against their own goal', async () => {
    // At this moment it is the 15th in Honolulu and the 16th on Kiritimati, a whole day apart.
    const [west, east] = [
      await member({ ...open, displayName: 'West', timezone: 'Pacific/Honolulu' }),
      await member({ ...open, displayName: 'East', timezone: 'Pacific/Kiritimati' }),
    ];
    const plans = [{ startDate: '2026-09-01', target: 4, stepDown: null, stepEveryDays: null }];
    for (const friend of [west, east]) {
      await befriend(ada, friend);
      await friend.addEntries([
        { loggedAt: '2026-09-09T09:59:00Z' },
        { loggedAt: '2026-09-09T10:00:00Z' },
        { loggedAt: '2026-09-15T09:59:00Z' },
        { loggedAt: '2026-09-15T10:00:00Z' },
        { loggedAt: NOW, deletedAt: NOW },
      ]);
      await friend.call('GET', '/log-entries/changes');
    }
    await server.context.db.insert(goals).values({ userId: west.id, plans });

    const { friends } = (await ada.call('GET', '/friends')).body;
    expect(friends.map(({ todayCount }) => todayCount)).toEqual([1, 1]);
    const { daily, weekly } = (await ada.call('GET', '/leaderboards')).body;
    expect(daily[0].figures).toEqual({ count: 1, hasGoal: true, percentUnder: 75 });
    expect(weekly.map(({ displayName, rank, figures }) => [displayName, rank, figures])).toEqual([
      ['West', 1, { count: 3, hasGoal: true, percentUnder: 89 }],
      ['East', 2, { count: 3, hasGoal: false, percentUnder: null }],
      ['Ada', null, null],
    ]);
  });

  test('is 0 today only once their phone has synced today', async () => {
    const cy = await member({ ...open, lastSyncedAt: new Date('2026-09-15T23:59:00Z') });
    await befriend(ada, cy);
    const todayCount = async () => (await ada.call('GET', '/friends')).body.friends[0].todayCount;
    expect(await todayCount()).toBeNull();
    await cy.call('GET', '/log-entries/changes');
    expect(await todayCount()).toBe(0);
  });
});

test.each([
  ['GET', '/friends'],
  ['GET', '/people?handle=abc'],
  ['PUT', '/friends/abc/request'],
  ['PUT', '/blocks/abc'],
  ['GET', '/leaderboards'],
])('%s %s needs Premium', async (method, url) => {
  const free = await server.signUp();
  expect((await free.call(method, url)).status).toBe(402);
});

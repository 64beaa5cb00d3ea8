import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startBeatServer } from '../realtime/test-beat';
import { connectAs } from '../realtime/test-socket';
import { befriend } from './test-friends';

const NOW = '2026-09-16T12:00:00Z';
const NAME = 'Subject';

/** How the viewer stands to the subject: what leads there from being strangers, and what is left. */
const RELATIONS = {
  stranger: { isFound: true, reach: async () => undefined },
  'pending, asked by the viewer': {
    isFound: true,
    list: 'sent',
    reach: (viewer, subject) => viewer.call('PUT', `/friends/${subject.handle}/request`),
  },
  'pending, asked by the subject': {
    isFound: true,
    list: 'incoming',
    reach: (viewer, subject) => subject.call('PUT', `/friends/${viewer.handle}/request`),
  },
  declined: {
    isFound: true,
    list: 'sent',
    async reach(viewer, subject) {
      await viewer.call('PUT', `/friends/${subject.handle}/request`);
      await subject.call('POST', `/friends/${viewer.handle}/decline`);
    },
  },
  friend: { isFound: true, isFriend: true, reach: befriend },
  removed: {
    isFound: true,
    reach: afterFriendship((v, s) => s.call('DELETE', `/friends/${v.handle}`)),
  },
  'blocked by the viewer': {
    list: 'blocked',
    reach: afterFriendship((v, s) => v.call('PUT', `/blocks/${s.handle}`)),
  },
  'blocked by the subject': {
    isGone: true,
    reach: afterFriendship((v, s) => s.call('PUT', `/blocks/${v.handle}`)),
  },
  deleted: { isGone: true, reach: afterFriendship((_, s) => s.call('DELETE', '/me')) },
};

function afterFriendship(end) {
  return async (viewer, subject) => {
    await befriend(viewer, subject);
    await end(viewer, subject);
  };
}

const SWITCHES = [
  { shares: false, appears: false },
  { shares: true, appears: false },
  { shares: false, appears: true },
  { shares: true, appears: true },
];

let server;
const signUp = (fields) => server.signUp({ premium: true, lastSyncedAt: new Date(NOW), ...fields });
const log = (user, count) => user.addEntries(Array(count).fill({ loggedAt: NOW }));
const typesIn = (messages) => messages.map(({ type }) => type);

beforeAll(async () => {
  server = await startBeatServer(NOW);
});
afterAll(() => server.close());

describe.each(Object.entries(RELATIONS))('%s', (name, relation) => {
  test.each(SWITCHES)('shares: $shares, appears: $appears', async ({ shares, appears }) => {
    const viewer = await signUp({ displayName: 'Viewer' });
    const subject = await signUp({
      displayName: NAME,
      shareWithFriends: shares,
      showOnLeaderboard: appears,
    });
    await log(viewer, 5);
    await log(subject, 3);
    await relation.reach(viewer, subject);
    await server.settle();
    const line = await connectAs(server.url, viewer.token);

    // Every answer is compared whole, so that an added field fails here too.
    const person = { handle: subject.handle, displayName: NAME };
    const isFriend = relation.isFriend === true;
    const read = async (url) => (await viewer.call('GET', url)).body;
    expect(await read(`/people?handle=${subject.handle}`)).toEqual({
      person: relation.isFound ? person : null,
    });
    expect(await read('/friends')).toEqual({
      friends: isFriend ? [{ ...person, shares, todayCount: shares ? 3 : null }] : [],
      incoming: [],
      sent: [],
      blocked: [],
      ...(relation.list && { [relation.list]: [person] }),
    });
    const figures = (count) => ({ count, hasGoal: false, percentUnder: null });
    const own = { handle: viewer.handle, displayName: 'Viewer', isYou: true, figures: figures(5) };
    const theirs = { ...person, isYou: false, rank: 1, figures: shares ? figures(3) : null };
    const board = isFriend && appears ? [theirs, { ...own, rank: 2 }] : [{ ...own, rank: 1 }];
    expect(await read('/leaderboards')).toEqual({ daily: board, weekly: board });

    if (relation.isGone) {
      for (const [method, url] of [
        ['PUT', '/friends/:handle/request'],
        ['POST', '/friends/:handle/accept'],
        ['POST', '/friends/:handle/decline'],
        ['DELETE', '/friends/:handle'],
        ['PUT', '/blocks/:handle'],
        ['DELETE', '/blocks/:handle'],
      ]) {
        const about = (handle) => viewer.call(method, url.replace(':handle', handle));
        expect(await about(subject.handle)).toEqual(await about('never_existed'));
      }
      expect((await read('/friends')).blocked).toEqual([]);
    }

    async function heardAfter(action) {
      if (name === 'deleted') server.context.events.emit('progress-changed', subject.id);
      else await action();
      await server.settle();
      return typesIn(await line.take());
    }
    const count = isFriend && shares ? ['friends-changed'] : [];
    const rank = isFriend && appears ? ['leaderboard-changed'] : [];
    // Opening the app shows nobody anything new, and a fourth pouch changes a count but no rank.
    expect(await heardAfter(() => subject.call('GET', '/log-entries/changes'))).toEqual([]);
    expect(await heardAfter(() => log(subject, 1))).toEqual([...count, ...(shares ? rank : [])]);
    expect(await heardAfter(() => log(subject, 2))).toEqual([...count, ...rank]);
    line.socket.close();
  });
});

test.each([
  ['removed', RELATIONS.removed],
  ['blocked', RELATIONS['blocked by the subject']],
  ['deleted', RELATIONS.deleted],
])('a friendship that ends sounds the same on the socket when %s', async (_, { reach }) => {
  const [viewer, subject] = [await signUp(), await signUp({ showOnLeaderboard: true })];
  await befriend(viewer, subject);
  await server.settle();
  const line = await connectAs(server.url, viewer.token);
  await reach(viewer, subject);
  await server.settle();
  expect(await line.take()).toEqual([{ type: 'friends-changed' }, { type: 'leaderboard-changed' }]);
});

test('being declined, blocked by a stranger, or unblocked makes no sound', async () => {
  const [viewer, asked, stranger] = [await signUp(), await signUp(), await signUp()];
  await viewer.call('PUT', `/friends/${asked.handle}/request`);
  await server.settle();
  const line = await connectAs(server.url, viewer.token);
  await asked.call('POST', `/friends/${viewer.handle}/decline`);
  await stranger.call('PUT', `/blocks/${viewer.handle}`);
  await server.settle();
  await stranger.call('DELETE', `/blocks/${viewer.handle}`);
  await server.settle();
  expect(await line.take()).toEqual([]);
});

test("a private friend's pouch does not set off news that midnight left untold", async () => {
  const [viewer, subject] = [await signUp(), await signUp()];
  await befriend(viewer, subject);
  await server.settle();
  const line = await connectAs(server.url, viewer.token);
  server.setTime('2026-09-17T00:01:00Z');
  await log(subject, 1);
  await server.settle();
  expect(await line.take()).toEqual([]);
  await log(viewer, 1);
  await server.settle();
  expect(typesIn(await line.take())).toEqual(['leaderboard-changed']);
});

import { once } from 'node:events';
import { befriend } from '@pouch/server/friends/test-friends';
import { startBeatServer } from '@pouch/server/realtime/test-beat';
import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { actOnPerson } from '../friends/actions';
import { circleQuery, leaderboardsQuery } from '../friends/queries';
import { openTestPhone } from '../testing/test-phone';
import { realtimeService } from './service';

const PATIENTLY = { timeout: 10_000, interval: 10 };

let server, phone, sockets, raised;
const member = (fields) => server.signUp({ premium: true, ...fields });
const ready = () => once(sockets.at(-1), 'message');
const closed = () => new Promise((resolve) => sockets.at(-1).once('close', resolve));

async function openPhone(user, options) {
  [sockets, raised] = [[], []];
  class RecordedSocket extends WebSocket {
    constructor(url) {
      super(url);
      sockets.push(this);
    }
  }
  const notify = (message) => raised.push(message);
  const services = [realtimeService({ WebSocket: RecordedSocket, notify })];
  phone = await openTestPhone(server, undefined, { services, ...options });
  await phone.client.signIn(user.token);
}

/** Observes a query as a screen does, and gives a function that reads what it shows. */
function show(query) {
  const observer = new QueryObserver(phone.account.queries, query(phone.account));
  observer.subscribe(() => undefined);
  return () => observer.getCurrentResult().data;
}

beforeAll(async () => {
  server = await startBeatServer('2026-09-16T12:00:00Z');
});
afterAll(() => server.close());
afterEach(() => {
  phone.client.stop();
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
});

test('a request raises a message, and lists and boards follow a friend live', async () => {
  const [ada, bo] = [await member({ displayName: 'Ada' }), await member()];
  await openPhone(bo);
  await ready();
  expect(sockets.map(({ url }) => url)).toEqual([`${server.url.replace('http', 'ws')}/realtime`]);
  const [circle, boards] = [show(circleQuery), show(leaderboardsQuery)];

  await ada.call('PUT', `/friends/${bo.handle}/request`);
  await server.settle();
  await expect.poll(() => circle()?.incoming, PATIENTLY).toHaveLength(1);
  expect(raised).toEqual([{ title: 'Friend request', body: 'Ada would like to be your friend.' }]);

  await actOnPerson(phone.account, 'accept', ada.handle);
  expect(circle().friends).toHaveLength(1);
  await ada.call('PATCH', '/me', { showOnLeaderboard: true });
  await server.settle();
  await expect.poll(() => boards()?.daily, PATIENTLY).toHaveLength(2);
});

test('it retries ever later up to 30 s, and reads what it missed once it is back', async () => {
  const [ada, bo] = [await member(), await member()];
  await openPhone(bo, { randomBytes: (count) => new Uint8Array(count) });
  await ready();
  await phone.account.refresh();
  const circle = show(circleQuery);
  await expect.poll(() => circle()?.friends, PATIENTLY).toEqual([]);

  async function expectRetryAfter(delayMs) {
    const [attempts, ended] = [sockets.length, closed()];
    sockets.at(-1).terminate();
    await ended;
    await befriend(ada, bo);
    phone.runTimers(delayMs - 1);
    expect(sockets).toHaveLength(attempts);
    phone.runTimers(1);
    expect(sockets).toHaveLength(attempts + 1);
  }
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) await expectRetryAfter(seconds * 1000);
  await expect.poll(() => circle().friends, PATIENTLY).toHaveLength(1);
  await expectRetryAfter(1000);
});

test('an attempt that never becomes ready is given up', async () => {
  await openPhone(await member());
  phone.runTimers(REQUEST_TIMEOUT_MS);
  phone.runTimers(1000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].readyState).toBeGreaterThan(WebSocket.OPEN);
});

test('it connects only with Premium and a network, and afresh on each return to the app', async () => {
  await openPhone(await server.signUp());
  await phone.account.refresh();
  expect(sockets).toHaveLength(0);
  onlineManager.setOnline(false);
  const me = phone.account.me.getState();
  phone.account.me.setState({ entitlement: { ...me.entitlement, premium: true } });
  expect(sockets).toHaveLength(0);
  onlineManager.setOnline(true);
  focusManager.setFocused(false);
  expect(sockets).toHaveLength(1);
  focusManager.setFocused(true);
  expect(sockets).toHaveLength(2);

  // The server knows better, and the phone takes its word.
  await expect.poll(() => phone.account.me.getState().entitlement.premium, PATIENTLY).toBe(false);
  phone.runTimers(60_000);
  expect(sockets).toHaveLength(2);
});

test('deleting the account elsewhere signs this phone out without a tap', async () => {
  const ada = await member();
  await openPhone(ada);
  await ready();
  await phone.account.refresh();
  await ada.call('DELETE', '/me');
  await server.settle();
  await expect.poll(() => phone.session.reason, PATIENTLY).toBe('deleted');
  phone.runTimers(60_000);
  expect(sockets).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { syncEpoch, logEntries } from '@pouch/server/entries/tables';
import { startTestServer } from '@pouch/server/testing/test-server';
import { ALL_DAYS, DAY_MS, HOUR_MS } from '@pouch/shared/days';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { openTestPhone } from '../testing/test-phone';

const START = Date.parse('2026-09-16T12:00:00Z');
let server, user, phone, requests, intercept;

const onServer = async () =>
  (await user.call('GET', '/log-entries?from=2000-01-01&to=2100-01-01')).body.entries;
const status = () => phone.account.sync.status.getState();
const idle = () => vi.waitFor(() => expect(status().isSyncing).toBe(false), { interval: 2 });

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.setTime(START);
  server.faults.set(undefined);
  user = await server.signUp();
  requests = [];
  intercept = undefined;
  phone = await openTestPhone(server, user, {
    async fetch(request, init) {
      requests.push(
        `${request.method} ${new URL(request.url).pathname.replace(/[\w-]{36}/, 'id')}`,
      );
      const response = await fetch(request, init);
      await intercept?.(request);
      return response;
    },
  });
  requests.length = 0;
});

async function logOffline(count) {
  phone.state.isOnline = false;
  const logged = [];
  for (let n = 0; n < count; n++) logged.push(await phone.account.logbook.add());
  await idle();
  phone.state.isOnline = true;
  return logged;
}

test('one entry goes up by PUT, and a backlog in batches of 500', async () => {
  await logOffline(1);
  await phone.account.sync.run();
  await logOffline(502);
  expect(status()).toMatchObject({ pending: 502, trouble: 'offline' });
  await phone.account.sync.run();
  expect(requests.filter((request) => !request.startsWith('GET'))).toEqual([
    'PUT /log-entries/id',
    'POST /log-entries/batch',
    'POST /log-entries/batch',
  ]);
  expect(status()).toMatchObject({ pending: 0, trouble: null, lastSyncedAt: START });
  expect(await onServer()).toHaveLength(503);
});

test('retries come after 5 s, 30 s and 2 min, and then only when asked', async () => {
  server.faults.set('server-error');
  await phone.account.logbook.add();
  await idle();
  const attemptsAfter = async (ms) => {
    phone.runTimers(ms);
    await idle();
    return requests.length;
  };
  const waits = [4999, 1, 29_999, 1, 119_999, 1, DAY_MS];
  const attempts = [];
  for (const ms of waits) attempts.push(await attemptsAfter(ms));
  expect(attempts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(status()).toMatchObject({ pending: 1, failed: 0, trouble: 'error' });
  server.faults.set(undefined);
  await phone.account.refresh();
  expect(await onServer()).toHaveLength(1);
});

test('a hanging server times out, and the entry stays pending', async () => {
  server.faults.set('timeout');
  await phone.account.logbook.add();
  await vi.waitFor(() => expect(requests).toHaveLength(1));
  phone.runTimers(REQUEST_TIMEOUT_MS);
  await idle();
  expect(status()).toMatchObject({ pending: 1, trouble: 'offline' });
});

test('an entry deleted while its request is out ends deleted', async () => {
  const [{ id }] = await logOffline(1);
  intercept = async () => {
    intercept = undefined;
    await phone.account.logbook.remove(id);
  };
  await phone.account.sync.run();
  expect(await onServer()).toEqual([]);
  expect(phone.account.today.getState().entries).toEqual([]);
});

test('a future entry fails alone, says why, and one tap gives it the right time', async () => {
  const [good] = await logOffline(1);
  phone.state.clockError = 3 * HOUR_MS;
  const [early] = await logOffline(1);
  await phone.account.sync.run();
  expect(await onServer()).toMatchObject([{ id: good.id }]);
  expect(await phone.account.sync.waiting(9)).toMatchObject([
    { id: early.id, syncState: 'failed', failureMessage: 'That time is in the future.' },
  ]);
  await phone.account.logbook.correctTime(early.id);
  await phone.account.sync.run();
  expect((await onServer()).map(({ loggedAt }) => Date.parse(loggedAt))).toEqual([START, START]);
});

test('a clock that jumps ahead traps neither an edit nor an undo', async () => {
  const [edited] = await logOffline(1);
  await phone.account.sync.run();
  phone.state.clockError = 400 * DAY_MS;
  const [undone] = await logOffline(1);
  phone.state.isOnline = false;
  await phone.account.logbook.edit(edited.id, { strengthMg: 9 });
  await phone.account.logbook.remove(undone.id);
  await idle();
  phone.state.isOnline = true;
  await phone.account.sync.run();
  expect(await onServer()).toMatchObject([{ id: edited.id, strengthMg: 9 }]);
  expect(await phone.account.sync.countWaiting()).toBe(0);
});

test('an answer that waited while the app was suspended does not skew later stamps', async () => {
  intercept = () => server.setTime(START + 6 * HOUR_MS);
  await phone.account.sync.run();
  const [{ updatedAt }] = await logOffline(1);
  expect(Date.parse(updatedAt)).toBe(START + 6 * HOUR_MS);
});

test('an entry whose product the server lacks goes up without it', async () => {
  await phone.account.logbook.add({ product: { id: randomUUID(), strengthMg: 4 } });
  await phone.account.sync.run();
  expect(await onServer()).toMatchObject([{ productId: null, strengthMg: 4 }]);
});

test('a new phone shows its progress, and logs during the download', async () => {
  await user.addEntries(
    Array.from({ length: 1200 }, (_, n) => ({ loggedAt: START - n * HOUR_MS })),
  );
  const second = await openTestPhone(server);
  await second.client.signIn(user.token);
  const progress = new Set();
  second.account.sync.status.subscribe(({ download }) => {
    if (download !== null && progress.size === 0)
      queueMicrotask(() => second.account.logbook.add());
    if (download !== null) progress.add(Math.round(download * 100));
  });
  await second.account.sync.run();
  expect([...progress]).toEqual([42, 83]);
  expect(await second.account.history.entriesBetween(ALL_DAYS)).toHaveLength(1201);
  expect(await onServer()).toHaveLength(1201);
});

test('after a restore, the phone sends back what the backup lacked', async () => {
  await logOffline(3);
  await phone.account.sync.run();
  await server.context.db.delete(logEntries);
  await server.context.db.update(syncEpoch).set({ epoch: randomUUID() });
  await phone.account.sync.run();
  expect(await onServer()).toHaveLength(3);
});

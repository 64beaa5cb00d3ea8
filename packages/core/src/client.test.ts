import { startTestServer } from '@pouch/server/testing/test-server';
import { ALL_DAYS } from '@pouch/shared/days';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { TOKEN_KEY } from './client';
import { openTestPhone } from './testing/test-phone';

let server, user, phone, cleared;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => server.faults.set(undefined));
beforeEach(async () => {
  user = await server.signUp();
  cleared = vi.fn();
  phone = await openTestPhone(server, user, { services: [{ clear: cleared }] });
  cleared.mockClear();
  await phone.account.logbook.add({ strengthMg: 1 });
  await phone.account.sync.run();
  phone.state.isOnline = false;
  await phone.account.logbook.add({ strengthMg: 2 });
  await phone.account.sync.run();
  phone.state.isOnline = true;
  phone.cache.set('friends', 'cached');
});

const stored = () => phone.file.prepare('select strengthMg from entries order by 1').pluck().all();
const onServer = async (who) => (await who.call('GET', '/log-entries/changes')).body.entries.length;
const signedOutFor = (reason) =>
  vi.waitFor(() => expect(phone.session).toEqual({ status: 'signed-out', reason }));

test.each(['timeout', 'server-error', 'captive-portal'])(
  'a launch during a %s opens the account and keeps it',
  async (fault) => {
    server.faults.set(fault);
    await phone.restart();
    expect(phone.account.today.getState().entries).toHaveLength(2);
    await vi.waitFor(() => {
      phone.runTimers(15_000);
      expect(phone.account.sync.status.getState().trouble).not.toBeNull();
    });
    expect(phone.secrets.get(TOKEN_KEY)).toBe(user.token);
  },
);

test('a 401 drops the token and cached reads, and the entries wait for their own account', async () => {
  server.faults.set('unauthorized');
  await phone.account.sync.run();
  await signedOutFor('refused');
  expect([phone.secrets.size, phone.cache.size, stored()]).toEqual([0, 0, [1, 2]]);
  server.faults.set(undefined);

  const other = await server.signUp();
  await phone.signIn(other);
  expect(await phone.account.history.dayTotals(ALL_DAYS)).toEqual([]);
  expect([await onServer(other), await onServer(user)]).toEqual([0, 1]);

  await phone.client.signOut();
  await phone.signIn(user);
  expect(await onServer(user)).toBe(2);
});

test('signing out keeps only what is unsynced, and signing in brings the rest back', async () => {
  await phone.client.signOut();
  expect([phone.secrets.size, phone.cache.size, stored()]).toEqual([0, 0, [2]]);
  expect(cleared).toHaveBeenCalledOnce();
  await phone.signIn(user);
  expect([stored(), await onServer(user)]).toEqual([[1, 2], 2]);
});

test('a deleted account leaves no trace in the database file, and takes no more writes', async () => {
  const { logbook, sync } = phone.account;
  await user.call('DELETE', '/me');
  await sync.run();
  await signedOutFor('deleted');
  await expect(logbook.add()).rejects.toThrow('signed out');
  const tables = phone.file
    .prepare(`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`)
    .pluck()
    .all();
  expect(tables.flatMap((table) => phone.file.prepare(`select * from ${table}`).all())).toEqual([]);
  const bytes = phone.file.serialize();
  expect([user.id, user.email, user.handle].filter((text) => bytes.includes(text))).toEqual([]);
  expect([phone.secrets.size, phone.cache.size, cleared.mock.calls.length]).toEqual([0, 0, 1]);
});

test('a refresh that is asked for during another sees what changed in between', async () => {
  let second;
  const other = await openTestPhone(server, user, {
    async fetch(request, init) {
      const response = await fetch(request, init);
      if (second === null && request.url.endsWith('/me')) {
        await user.call('PATCH', '/me', { displayName: 'Changed' });
        second = other.account.refresh();
      }
      return response;
    },
  });
  second = null;
  await other.account.refresh();
  await second;
  expect(other.account.me.getState().profile.displayName).toBe('Changed');
});

test('a reinstall does not inherit the token in the keychain', async () => {
  const reinstalled = await openTestPhone(server, undefined, { secrets: phone.device.secrets });
  expect(reinstalled.session).toEqual({ status: 'signed-out', reason: null });
  expect(phone.secrets.size).toBe(0);
});

test('a keychain that cannot be read yet signs nobody out', async () => {
  vi.spyOn(phone.device.secrets, 'get').mockRejectedValueOnce(new Error('locked'));
  await phone.restart();
  expect(phone.session.status).toBe('unavailable');
  expect((await phone.client.start()).id).toBe(user.id);
});

test.each(['http://pouches.example', 'http://localhost.example', 'ftp://localhost'])(
  '%s is refused before anything is sent',
  async (serverUrl) => {
    const send = vi.fn();
    const { client, session } = await openTestPhone(server, undefined, { serverUrl, fetch: send });
    expect(session.error.message).toContain('not HTTPS');
    await expect(client.signIn(user.token)).rejects.toThrow('not HTTPS');
    expect(send).not.toHaveBeenCalled();
  },
);

test('a database that failed to get ready is tried again on the same connection', async () => {
  const sqlite = await phone.device.openDatabase();
  const open = vi.spyOn(phone.device, 'openDatabase').mockResolvedValue(sqlite);
  vi.spyOn(sqlite, 'exec').mockRejectedValueOnce(new Error('disk full'));
  await phone.restart();
  expect(phone.session.status).toBe('unavailable');
  expect((await phone.client.start()).id).toBe(user.id);
  expect(open).toHaveBeenCalledOnce();
});

import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '@pouch/server/testing/test-server';
import { ALL_DAYS } from '@pouch/shared/days';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { TOKEN_KEY } from '../client';
import { openTestPhone } from '../testing/test-phone';
import { MIGRATIONS } from './migrations';

// Each fixture holds this account with a goal, a priced product, one synced entry, one tombstone,
// and three entries that were logged offline.
const USER_ID = '0b9d6c1e-3a52-4f7b-8c44-6e1f2a7d9b30';
const WAITING = [
  '2027-01-06T07:05:00.000Z',
  '2027-01-06T11:40:00.000Z',
  '2027-01-06T23:30:00.000Z',
];

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-02-16T12:00:00Z');
  user = await server.signUp({ id: USER_ID });
});
afterAll(() => server.close());

function copyOfFixture(version) {
  const folder = mkdtempSync(join(tmpdir(), 'pouch-fixture-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'entries.db');
  copyFileSync(new URL(`fixtures/version-${version}.sqlite`, import.meta.url), path);
  return path;
}

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'version %i opens whole, and its waiting entries sync 40 days on with their times',
  async (version) => {
    const get = async (key) => (key === TOKEN_KEY ? user.token : null);
    let isOnline = false;
    const phone = await openTestPhone(server, undefined, {
      path: copyOfFixture(version),
      secrets: { get },
      fetch: (...call) => (isOnline ? fetch(...call) : Promise.reject(new Error('offline'))),
    });
    const { me, history, sync } = phone.account;
    expect(me.getState()).toMatchObject({
      profile: { currency: 'SEK' },
      goals: [{ plans: [{ target: 10 }] }],
      products: [{ price: { pricePerCan: '49.000000' } }],
    });
    expect(await history.dayTotals(ALL_DAYS)).toMatchObject([
      { day: '2027-01-05', count: 1 },
      { day: '2027-01-06', count: 2, nicotineMg: 13.6 },
      { day: '2027-01-07', count: 1 },
    ]);
    expect(await history.productTotals()).toMatchObject([{ spend: { amount: '9.800000' } }]);
    expect(await sync.countWaiting()).toBe(3);

    isOnline = true;
    await sync.run();
    const { body } = await user.call('GET', '/log-entries?from=2027-01-06&to=2027-02-16');
    expect(body.entries.map(({ loggedAt }) => loggedAt)).toEqual(WAITING);
  },
);

test('a database from a newer version is left alone', async () => {
  const phone = await openTestPhone(server);
  phone.file.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  await phone.restart();
  expect(phone.session.error.message).toContain('Update the app');
});

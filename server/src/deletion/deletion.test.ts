import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { coachRuns, insights } from '../coach/tables';
import { befriend } from '../friends/test-friends';
import { products } from '../products/tables';
import { noteReports, ratings } from '../ratings/tables';
import { hashToken } from '../sessions/sessions';
import { googleTickets, knownDevices } from '../sign-in/tables';
import { startTestServer } from '../testing/test-server';
import { purgeDeletedAccounts } from './purge';

const NOW = new Date('2026-09-16T12:00:00Z');
const DAY = '2026-09-16';

/** Any other table must get a row in `fillEveryTable`, or the first test fails. */
const HOLD_NOTHING_OF_A_USER = [
  'deleted_accounts',
  'deleted_tokens',
  'google_visits',
  'sync_epoch',
];

let server, db;
const member = (fields) => server.signUp({ premium: true, ...fields });
const query = (text) => server.context.database.run({ name: randomUUID(), text }, []);

/** Every row of every table that the database has, as "table (values)". */
async function readAllRows() {
  const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
  const names = tables.map(({ tablename }) => tablename);
  const rows = await query(
    names
      .map((name) => `select '${name} ' || t::text as line from "${name}" t`)
      .join(' union all '),
  );
  return { names, lines: rows.map(({ line }) => line) };
}

const tablesOf = (lines) => [...new Set(lines.map((line) => line.split(' ')[0]))].sort();
const without = (lines, others) => lines.filter((line) => !others.includes(line));

async function suggest(user, name) {
  const body = { brand: 'Homemade', name, strengthMg: 4 };
  return (await user.call('POST', '/products', body)).body.productId;
}

async function fillEveryTable(user, { friend, blocked, blocker, theirRating }) {
  const { id: userId, email } = user;
  const productId = await suggest(user, 'Still pending');
  await user.call('PUT', `/products/${productId}/price`, { pricePerCan: '6', pouchesPerCan: 20 });
  await user.addEntries([
    { loggedAt: NOW, productId },
    { loggedAt: NOW, deletedAt: NOW.toISOString() },
  ]);
  await user.call('POST', '/goals', { target: 5, startDate: '2026-09-01' });
  await user.call('GET', '/log-entries/changes');
  await user.call('GET', '/me');
  await user.call('PUT', '/push-token', { token: `push-${userId}`, platform: 'ios' });
  await befriend(user, friend);
  await user.call('PUT', `/blocks/${blocked.handle}`);
  await blocker.call('PUT', `/blocks/${user.handle}`);
  await server.call('POST', '/sign-in/send-code', { email });

  const expiresAt = new Date('2100-01-01');
  await db.insert(knownDevices).values({ deviceHash: randomUUID(), userId, expiresAt });
  const ticket = { ticketHash: randomUUID(), googleSubject: `google-${user.handle}`, expiresAt };
  await db.insert(googleTickets).values({ ...ticket, addressHash: hashToken(email) });
  const rating = {
    userId,
    productId: theirRating.productId,
    stars: 2,
    note: 'Mine',
    createdAt: NOW,
  };
  const [own] = await db.insert(ratings).values(rating).returning();
  await db.insert(noteReports).values([
    { userId, ratingId: theirRating.id },
    { userId: friend.id, ratingId: own.id },
  ]);
  await db.insert(coachRuns).values({ userId, madeFor: DAY, refreshDay: DAY, refreshes: 1 });
  const card = { position: 0, kind: 'trend', title: 'Down', text: 'Down.', periodStart: DAY };
  await db.insert(insights).values({ ...card, userId, createdAt: NOW });
}

beforeAll(async () => {
  server = await startTestServer();
  server.setTime(NOW.getTime());
  db = server.context.db;
});
afterAll(() => server.close());

test.each([
  ['in the app', (user) => user.call('DELETE', '/me')],
  [
    'by an operator in SQL',
    ({ id }) => db.update(users).set({ deletedRequestedAt: NOW }).where(eq(users.id, id)),
  ],
])(
  "deleting %s empties every table of the user, and touches nobody else's rows",
  async (_, remove) => {
    const [friend, blocked, blocker] = [await member(), await member(), await member()];
    const [product] = await db.select().from(products).limit(1);
    const [theirRating] = await db
      .insert(ratings)
      .values({
        userId: friend.id,
        productId: product.id,
        stars: 5,
        note: 'Theirs',
        createdAt: NOW,
      })
      .returning();
    await friend.addEntries([{ loggedAt: NOW }]);
    const before = await readAllRows();

    const user = await member({ displayName: 'Leaving Person', googleSubject: 'google-leaving' });
    await fillEveryTable(user, { friend, blocked, blocker, theirRating });
    const filled = tablesOf(without((await readAllRows()).lines, before.lines));
    expect(filled).toEqual(without(before.names, HOLD_NOTHING_OF_A_USER).sort());

    await remove(user);
    await purgeDeletedAccounts(server.context);
    const { lines } = await readAllRows();
    const traces = [user.id, user.email, hashToken(user.email), user.handle, 'Leaving', 'google-'];
    expect(lines.filter((line) => traces.some((trace) => line.includes(trace)))).toEqual([]);
    // A network address's count of sign-in tries belongs to no account, and expires by itself.
    const isLasting = (line) => !line.startsWith('sign_in_tries');
    expect(tablesOf(without(lines, before.lines).filter(isLasting))).toEqual([
      'deleted_accounts',
      'deleted_tokens',
    ]);
    expect(without(before.lines, lines).filter(isLasting)).toEqual([]);
    expect((await user.call('GET', '/me')).body.code).toBe('account_deleted');
  },
);

test('before the purge, the address and handle are free and every token is refused', async () => {
  const user = await member({ googleSubject: 'google-freed' });
  expect((await user.call('DELETE', '/me')).status).toBe(204);
  const retry = await user.call('DELETE', '/me');
  expect([retry.status, retry.body.code]).toEqual([401, 'account_deleted']);
  const { email, handle } = user;
  const successor = await member({ email, handle, googleSubject: 'google-freed' });
  await purgeDeletedAccounts(server.context);
  expect((await successor.call('GET', '/me')).body).toMatchObject({ email, profile: { handle } });
});

test('an approved product stays, without its author', async () => {
  const user = await member();
  const isIt = eq(products.id, await suggest(user, 'Approved'));
  await db.update(products).set({ status: 'approved' }).where(isIt);
  await user.call('DELETE', '/me');
  await purgeDeletedAccounts(server.context);
  expect(await db.select().from(products).where(isIt)).toMatchObject([{ createdBy: null }]);
});

test('writes that race with a deletion leave nothing behind, and none is a server error', async () => {
  const user = await member();
  const entry = { loggedAt: NOW.toISOString(), updatedAt: NOW.toISOString(), source: 'app' };
  const write = () => user.call('PUT', `/log-entries/${randomUUID()}`, entry);
  const answers = await Promise.all([
    ...Array.from({ length: 10 }, write),
    user
      .call('DELETE', '/me')
      .then(() => purgeDeletedAccounts(server.context))
      .then(write),
    ...Array.from({ length: 10 }, write),
  ]);
  expect(answers[10].body.code).toBe('account_deleted');
  expect(answers.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  expect((await readAllRows()).lines.filter((line) => line.includes(user.id))).toEqual([]);
});

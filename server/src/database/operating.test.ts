import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@pouch/shared/days';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { purgeDeletedAccounts } from '../deletion/purge';
import { startTestServer } from '../testing/test-server';

const manual = await readFile(new URL('../../../docs/operating.md', import.meta.url), 'utf8');
const recipes = new Map(
  [...manual.matchAll(/^### (.+)\n[^#]*?```sql\n([^`]+)```/gm)].map((match) => match.slice(1)),
);

let server;
const ran = new Set();

/** Runs the block under a heading, with its variables filled in as psql would. */
async function operate(heading, variables = {}) {
  ran.add(heading);
  const text = recipes.get(heading).replace(/:'(\w+)'/g, (_, name) => `'${variables[name]}'`);
  return (await server.context.db.execute(sql.raw(text))).rows;
}

const member = () => server.signUp({ premium: true });
const bodyOf = async (user, url) => (await user.call('GET', url)).body;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a suggested product is approved, and then rejected', async () => {
  const [author, other] = [await member(), await member()];
  await author.call('POST', '/products', { brand: 'Norrsken', name: 'Birch', strengthMg: 4 });
  const found = async () => (await bodyOf(other, '/products?q=norrsken')).products;
  const waiting = await operate('List suggested products');
  expect(waiting).toMatchObject([{ brand: 'Norrsken' }]);
  await operate('Approve a product', waiting[0]);
  expect(await found()).toHaveLength(1);
  expect(await operate('List suggested products')).toEqual([]);
  await operate('Reject a product', waiting[0]);
  expect(await found()).toEqual([]);
});

test('a held note is shown, and a reported one taken down', async () => {
  const [blunt, spammer, reader] = [await member(), await member(), await member()];
  const url = `/ratings/${(await bodyOf(reader, '/products')).products[0].id}`;
  await blunt.call('PUT', url, { stars: 5, note: 'Good shit' });
  await spammer.call('PUT', url, { stars: 5, note: 'Message me to buy' });
  const [{ id: noteId }] = (await bodyOf(reader, url)).notes;
  await reader.call('POST', `${url}/reports`, { noteId });

  const queue = await operate('List notes to review');
  expect(queue.map(({ note }) => note)).toEqual(['Good shit', 'Message me to buy']);
  await operate('Show a note', queue[0]);
  await operate('Take a note down', queue[1]);
  expect(await operate('List notes to review')).toEqual([]);
  expect(await bodyOf(reader, url)).toMatchObject({ count: 2, notes: [{ note: 'Good shit' }] });
  expect((await bodyOf(spammer, url)).own.noteStatus).toBe('removed');
});

test('access is granted for a year, ended, and granted again', async () => {
  const user = await server.signUp();
  const email = user.email.toUpperCase();
  const held = async () => (await bodyOf(user, '/me')).entitlement;
  await operate('Grant access', { email });
  expect(Date.parse((await held()).expiresAt)).toBeGreaterThan(server.now() + 360 * DAY_MS);
  await operate('End access', { email });
  expect(await held()).toMatchObject({ premium: false, state: 'expired' });
  await operate('Grant access', { email });
  expect(await held()).toMatchObject({ premium: true, state: 'active' });
});

test('an account is locked at once, and listed until the purge', async () => {
  const user = await member();
  await operate('Delete an account', user);
  expect((await bodyOf(user, '/me')).code).toBe('account_deleted');
  expect(await operate('List deletions that are not finished')).toMatchObject([{ id: user.id }]);
  await purgeDeletedAccounts(server.context);
  expect(await operate('List deletions that are not finished')).toEqual([]);
});

test('the tests above ran every SQL block of the page', () => {
  expect(ran.size).toBe(manual.match(/```sql/g).length);
});

import { addDays } from '@pouch/shared/days';
import { entryPageSchema } from '@pouch/shared/entries/schemas';
import { limitOn } from '@pouch/shared/goals/limit';
import { meSchema } from '@pouch/shared/me';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { openSession } from '../sessions/sessions';
import { startTestServer, type TestServer } from '../testing/test-server';
import { createSampleAccount } from './sample-account';

const NOW = '2026-11-04T17:00:00.000Z';
const TODAY = '2026-11-04';
const ZONE = 'Europe/Stockholm';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.setTime(NOW);
});
afterAll(() => server.close());

test('a public server gets no demo account', async () => {
  const { context } = server;
  const asPublic = { ...context, config: { ...context.config, isLocal: false } };
  const before = await context.db.$count(users);
  await expect(createSampleAccount(asPublic, ZONE)).rejects.toThrow('local server only');
  expect(await context.db.$count(users)).toBe(before);
});

test('the demo account is premium and holds one taper, also after a second run', async () => {
  await createSampleAccount(server.context, ZONE);
  const { email, entries: made } = await createSampleAccount(server.context, ZONE);
  const [user] = await server.context.db.select().from(users).where(eq(users.email, email));
  const call = server.callerWith(await openSession(server.context, user?.id ?? ''));

  const me = meSchema.parse((await call('GET', '/me')).body);
  expect(me.entitlement.premium).toBe(true);
  expect(me.products.map(({ price }) => price?.currency)).toEqual(['USD', 'USD', 'USD']);
  expect(limitOn(me.goals, TODAY)).toBe(8);

  const listed = await call('GET', `/log-entries?from=2026-01-01&to=${addDays(TODAY, 1)}`);
  const { entries } = entryPageSchema.parse(listed.body);
  const countIn = (month: string) => entries.filter(({ day }) => day.startsWith(month)).length;
  expect(entries).toHaveLength(made);
  expect(countIn('2026-10')).toBeLessThan(countIn('2026-06') * 0.6);
  expect(countIn(TODAY)).toBeGreaterThan(0);
  expect(entries.filter(({ loggedAt }) => loggedAt > NOW)).toEqual([]);
});

import { DAY_MS, HOUR_MS } from '@pouch/shared/days';
import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

// 15:00 on 16 September in Chicago.
const NOW = Date.parse('2026-09-16T20:00:00Z');

let server, user;
const read = async () => (await user.call('GET', '/coach')).body;
const refresh = () => user.call('POST', '/coach/refresh');
const titles = ({ insights }) => insights.map(({ title }) => title);
const sync = () => user.call('GET', '/log-entries/changes');

/** Entries at 13:00 on each of these days, counted back from today. */
const log = (daysAgo, count = 1, fields = {}) =>
  user.addEntries(
    daysAgo.flatMap((ago) =>
      Array(count).fill({ loggedAt: NOW - ago * DAY_MS - 2 * HOUR_MS, ...fields }),
    ),
  );
const span = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.setTime(NOW);
  user = await server.signUp({ premium: true, timezone: 'America/Chicago' });
});

test('it needs entries on 7 different days, ever, and waiting costs no refresh', async () => {
  await log([0, 1, 2], 10);
  await log([3], 1, { deletedAt: new Date(NOW).toISOString() });
  expect((await refresh()).body).toMatchObject({ daysMissing: 4, insights: [], refreshesLeft: 3 });
  await log([100, 200, 300]);
  expect(await read()).toMatchObject({ daysMissing: 1, insights: [] });
  await log([400]);
  expect(await read()).toMatchObject({ daysMissing: 0, refreshesLeft: 3 });
});

test("every kind of card comes from the user's own entries and goal, with the disclaimer", async () => {
  const other = await server.signUp();
  await other.addEntries(Array(50).fill({ loggedAt: NOW - DAY_MS }));
  await log([40], 30);
  await log(span(15, 28), 6, { strengthMg: 3 });
  await log(span(0, 14), 4, { strengthMg: 9 });
  await user.call('POST', '/goals', { target: 5, startDate: '2026-09-06' });
  await sync();

  const coach = await read();
  expect(coach.insights).toMatchObject([
    { kind: 'trend', title: 'Down 33%', periodStart: '2026-08-19' },
    { kind: 'trend', text: expect.stringContaining('from 18 to 36 mg a day') },
    { kind: 'peak_time', title: 'Busiest at 13:00', text: expect.stringContaining('144 of') },
    { kind: 'suggestion', title: 'Keep your routine' },
    { kind: 'milestone', title: 'Reached: 7 days in a row' },
  ]);
  for (const { disclaimer } of coach.insights) expect(disclaimer).toBe(DISCLAIMER);
});

test('days that a phone has yet to send are not taken for a fall', async () => {
  server.setTime(NOW - 12 * DAY_MS);
  await log(span(12, 40), 5);
  await sync();
  server.setTime(NOW);
  expect(titles(await read())).toContain('No clear trend');
  await sync();
  expect(titles(await read())).toContainEqual(expect.stringMatching(/^Down/));
});

describe('with a week logged', () => {
  beforeEach(() => log(span(1, 7)));

  test('insights stand until a refresh or the next day', async () => {
    const [first] = await Promise.all([read(), read(), read()]);
    await log([1], 7);
    expect(await read()).toEqual(first);
    expect(first.insights).toHaveLength(3);
    expect((await refresh()).body.insights[0].text).toContain('2 pouches a day over 7 days');
    server.setTime(NOW + DAY_MS);
    expect((await read()).insights[0].text).toContain('over 8 days');
  });

  test("3 of many parallel refreshes pass, and more come at the user's midnight", async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, refresh));
    const statuses = answers.map(({ status }) => status).sort();
    expect(statuses).toEqual([200, 200, 200, 429, 429, 429, 429, 429]);
    expect(await read()).toMatchObject({ refreshesLeft: 0, insights: { length: 3 } });

    server.setTime('2026-09-17T04:59:59Z');
    expect((await refresh()).body).toEqual({
      code: 'refresh_limit',
      message: "You have used today's 3 refreshes. You can refresh again tomorrow.",
    });
    server.setTime('2026-09-17T05:00:00Z');
    expect((await read()).refreshesLeft).toBe(3);
    expect((await refresh()).body.refreshesLeft).toBe(2);
  });

  test('changing zone back and forth gives no more refreshes', async () => {
    const statuses = [];
    for (const timezone of Array(3).fill(['Asia/Tokyo', 'America/Chicago']).flat()) {
      await user.call('PATCH', '/me', { timezone });
      statuses.push((await refresh()).status);
    }
    expect(statuses).toEqual([200, 200, 200, 429, 429, 429]);
  });
});

test("insights that were made before the account's first sync are made again after it", async () => {
  const newcomer = await server.signUp({ premium: true });
  const daysAgo = (count) => server.now() - count * 86_400_000;
  await newcomer.addEntries(
    Array.from({ length: 10 }, (_, count) => ({ loggedAt: daysAgo(count) })),
  );
  await newcomer.call('POST', '/goals', {
    target: 5,
    startDate: new Date(daysAgo(9)).toISOString().slice(0, 10),
  });
  const milestone = async () => (await newcomer.call('GET', '/coach')).body.insights.at(-1).title;
  expect(await milestone()).toBe('No milestone yet');
  await newcomer.call('GET', '/log-entries/changes');
  expect(await milestone()).toBe('Reached: 7 days in a row');
});

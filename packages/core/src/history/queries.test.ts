import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '@pouch/server/testing/test-server';
import { type Day, DAY_MS, MINUTE_MS, monthOf } from '@pouch/shared/days';
import { barsOf } from '@pouch/shared/history/bars';
import { calendarOf } from '@pouch/shared/history/calendar';
import { periodAround } from '@pouch/shared/history/periods';
import { spendOverTime } from '@pouch/shared/history/spend';
import { summarise } from '@pouch/shared/history/summary';
import { movingAverageOf, weekdayHoursOf } from '@pouch/shared/history/trend';
import { toMicros } from '@pouch/shared/money';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';
import { calendarQuery, periodQuery, trendQuery } from './queries';
import { spendChartQuery, spendQuery } from './spend-queries';

const ZONES = [
  'Europe/Stockholm',
  'America/Chicago',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Changes of clock in those zones (by half an hour, and at midnight, too), and a leap day. */
const MOMENTS = [
  '2026-03-29T01:00Z',
  '2026-04-04T15:00Z',
  '2026-09-06T04:00Z',
  '2026-10-25T01:00Z',
  '2026-11-01T07:00Z',
  '2028-02-29T12:00Z',
].map(Date.parse);

const minutesAround = fc.oneof(
  fc.integer({ min: -150, max: 150 }),
  fc.integer({ min: -9000, max: 2800 }),
);

const story = fc.record({
  moment: fc.constantFrom(...MOMENTS),
  timezone: fc.constantFrom(...ZONES),
  pouches: fc.array(
    fc.record({
      minutes: minutesAround,
      zone: fc.constantFrom(...ZONES),
      strengthMg: fc.constantFrom(null, 0, 3, 10.9),
      cents: fc.constantFrom(null, 30, 35),
      movedTo: fc.option(minutesAround, { freq: 2 }),
      fate: fc.constantFrom('kept', 'kept', 'deleted', 'restored'),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
  ),
});

/** Straight from Intl, so that it shares no code with what it checks. */
function wallClock(time: number, timeZone: string) {
  const text = new Date(time).toLocaleString('sv-SE', { timeZone });
  return { day: text.slice(0, 10), hour: Number(text.slice(11, 13)) };
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('charts, calendar, lists and cost equal a naive count, across zones and clock changes', async () => {
  const check = fc.asyncProperty(story, async ({ moment, timezone, pouches }) => {
    const now = moment + 2 * DAY_MS;
    server.setTime(now);
    const phone = await openTestPhone(server, await server.signUp({ timezone }), { timezone });
    phone.state.isOnline = false;
    const { account } = phone;
    const { logbook, queries } = account;
    const timeOf = (minutes: number) => moment + minutes * MINUTE_MS;

    for (const { minutes, zone, strengthMg, cents, movedTo, fate } of pouches) {
      const id = randomUUID();
      const price = { unitCost: cents ? `0.${cents}0000` : null, currency: cents ? 'USD' : null };
      const tap = { id, at: timeOf(minutes), timezone: zone, productId: null, strengthMg };
      await logbook.takeIn([{ ...tap, ...price }]);
      if (movedTo !== null) await logbook.edit(id, { loggedAt: timeOf(movedTo) });
      if (fate !== 'kept') await logbook.remove(id);
      if (fate === 'restored') await logbook.restore(id);
    }

    const naive = pouches
      .filter(({ fate }) => fate !== 'deleted')
      .map((pouch) => ({
        ...pouch,
        ...wallClock(timeOf(pouch.movedTo ?? pouch.minutes), pouch.zone),
      }));
    const on = (day: Day, hour: number | null = null) =>
      naive.filter((pouch) => pouch.day === day && (hour === null || pouch.hour === hour));
    const today = wallClock(now, timezone).day;

    for (const day of new Set([
      today,
      ...naive.map((pouch) => pouch.day).filter((d) => d < today),
    ])) {
      for (const kind of ['day', 'week', 'month'] as const) {
        const period = periodAround(kind, day, today);
        const records = await queries.fetchQuery(periodQuery(account, period, today, timezone));
        const bars = barsOf(records, () => null, today);
        expect(bars.map(({ usage }) => usage)).toMatchObject(
          bars.map(({ day, hour }) => ({
            count: on(day, hour).length,
            nicotineMg: on(day, hour).reduce((sum, p) => sum + (p.strengthMg ?? 0) * 10, 0) / 10,
            withoutStrength: on(day, hour).filter(({ strengthMg }) => strengthMg === null).length,
          })),
        );
        const inPeriod = naive.filter(({ day }) => day >= period.from && day <= period.to);
        const summary = summarise(records, 'pouches', () => null, { now, today, timezone });
        expect(summary.usage.count).toBe(inPeriod.length);
        expect(records.pouches).toHaveLength(inPeriod.length);
      }
      const { totals, entries } = await queries.fetchQuery(calendarQuery(account, day));
      const { days } = calendarOf(monthOf(day), totals, () => null, 1);
      expect(days.map(({ count }) => count)).toEqual(days.map(({ day }) => on(day).length));
      expect(entries).toHaveLength(on(day).length);
    }

    const trend = await queries.fetchQuery(trendQuery(account, 'all', today));
    const finished = naive.filter(({ day }) => day < today);
    const points = trend ? movingAverageOf(trend, 'pouches') : [];
    expect(points.reduce((sum, { amount }) => sum + amount, 0)).toBe(finished.length);
    const heat = weekdayHoursOf(trend?.hours ?? []);
    expect(heat).toEqual(
      heat.map((hours, weekday) =>
        hours.map(
          (_, hour) =>
            finished.filter((p) => new Date(p.day).getUTCDay() === weekday && p.hour === hour)
              .length,
        ),
      ),
    );

    const spend = await queries.fetchQuery(spendQuery(account, 'all', today));
    const cents = naive.reduce((sum, pouch) => sum + (pouch.cents ?? 0), 0);
    expect(toMicros(spend.totals[0]?.amount ?? '0')).toBe(BigInt(cents * 10_000));
    const { rows, range } = await queries.fetchQuery(spendChartQuery(account, 'all', today));
    const { unit, bars } = spendOverTime(rows, range, 'USD');
    const keyOf = (day) => day.slice(0, { day: 10, month: 7, year: 4 }[unit]);
    for (const bar of bars) {
      const inBar = naive.filter(({ day }) => day <= today && keyOf(day) === keyOf(bar.start));
      const paid = inBar.reduce((total, pouch) => total + (pouch.cents ?? 0), 0);
      expect(toMicros(bar.spend.amount)).toBe(BigInt(paid * 10_000));
    }
    expect(spend.unpriced).toBe(naive.filter((pouch) => pouch.cents === null).length);
    phone.client.stop();
  });
  await fc.assert(check, { seed: 4, numRuns: 50 });
});

test('the cost chart of a long history sums each month, in each currency apart', async () => {
  server.setTime('2026-09-16T12:00Z');
  const user = await server.signUp();
  const paid = (day, unitCost, currency = 'USD') => ({
    loggedAt: `${day}T10:00Z`,
    unitCost,
    currency,
  });
  await user.addEntries([
    paid('2026-07-01', '0.3'),
    paid('2026-07-31', '0.4'),
    paid('2026-07-31', '5', 'SEK'),
    paid('2026-09-02', '0.25'),
  ]);
  const { account } = await openTestPhone(server, user);
  const { rows, range } = await account.queries.fetchQuery(
    spendChartQuery(account, 'all', '2026-09-16'),
  );
  const amounts = (currency) =>
    spendOverTime(rows, range, currency).bars.map(({ spend }) => Number(spend.amount));
  expect([amounts('USD'), amounts('SEK')]).toEqual([
    [0.7, 0, 0.25],
    [5, 0, 0],
  ]);
});

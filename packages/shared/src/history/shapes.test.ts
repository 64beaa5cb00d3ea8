import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eachDay, monthOf, weekdayOf } from '../days';
import { slotAt, steppedPath, ticksUpTo } from './axis';
import { calendarOf, shadeOf, shadeStepOf, weekdaysFrom } from './calendar';
import { spendOverTime } from './spend';
import { movingAverageOf, thinOut, trendChangeOf, trendRangeOf } from './trend';

const total = (day: string, count: number) => ({ day, count, nicotineMg: 0, withoutStrength: 0 });

test('an axis has 3 to 5 whole ticks, holds its peak and wastes less than one step', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 1_000_000 }), (peak) => {
      const ticks = ticksUpTo(peak);
      expect([3, 4, 5]).toContain(ticks.length);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(peak);
      expect(ticks.at(-2)).toBeLessThan(peak);
    }),
    { seed: 4 },
  );
  expect(ticksUpTo(0)).toEqual([0, 1, 2, 3]);
  expect(ticksUpTo(200)).toEqual([0, 50, 100, 150, 200]);
});

test('a drag past either edge stays on the outer bar', () => {
  expect([-30, 0, 149, 350, 900].map((x) => slotAt(x, 350, 7))).toEqual([0, 0, 2, 6, 6]);
});

test('the limit line steps, and breaks where there is no goal', () => {
  expect(steppedPath([null, 5, 8, null, 0], 10)).toBe('M10 5H20V8H30M40 0H50');
});

test('the calendar begins its rows on the first weekday of the locale', () => {
  const layout = (firstWeekday: number) => {
    const { days, rows } = calendarOf(monthOf('2026-02-01'), [], () => null, firstWeekday);
    return [days[0]?.column, rows, weekdayOf(weekdaysFrom(firstWeekday)[0] ?? '')];
  };
  expect([0, 1, 6].map(layout)).toEqual([
    [0, 4, 0],
    [6, 5, 1],
    [1, 5, 6],
  ]);
});

test('one day of 200 does not flatten the shades of the others', () => {
  const counts = [0, 1, 4, 7, 10, 200];
  const step = shadeStepOf(counts);
  expect(counts.map((count) => shadeOf(count, step))).toEqual([0, 1, 2, 4, 5, 5]);
});

test('a moving average takes in the days before its range, but none before the first entry', () => {
  const [firstDay, to] = ['2026-06-01', '2026-06-14'];
  const totals = eachDay({ from: firstDay, to: '2026-06-07' }).map((day) => total(day, 14));
  const from = (day: string) =>
    movingAverageOf({ range: { from: day, to }, firstDay, totals }, 'pouches');
  expect(from('2026-06-08').map(({ average }) => average)).toEqual([12, 10, 8, 6, 4, 2, 0]);
  expect(from(firstDay)[0]?.average).toBe(14);
  expect(trendChangeOf(from(firstDay))).toEqual({ since: '2026-06-07', ratio: -1 });
  expect(trendChangeOf(from('2026-06-02'))).toBeNull();
});

test('a trend covers finished days only, and nine years of it keep both ends', () => {
  expect(trendRangeOf('year', '2026-06-10', '2026-06-10')).toBeNull();
  const quarter = trendRangeOf('quarter', '2017-01-01', '2026-06-10');
  expect(quarter).toEqual({ from: '2026-03-10', to: '2026-06-09' });
  const kept = thinOut(eachDay({ from: '2017-01-01', to: '2026-06-09' }));
  expect([kept.length, kept[0], kept.at(-1)]).toEqual([150, '2017-01-01', '2026-06-09']);
});

test('spend is charted in one currency, by days, months or years', () => {
  const paid = (day: string, amount: string, currency = 'USD') => ({
    day,
    count: 1,
    spend: { amount, currency },
  });
  const rows = [
    paid('2026-05-01', '0.1'),
    paid('2026-05-31', '0.2'),
    paid('2026-05-31', '50', 'SEK'),
  ];
  const since = (from: string) => {
    const { unit, bars } = spendOverTime(rows, { from, to: '2026-05-31' }, 'USD');
    return [unit, bars.length, bars.at(-1)?.spend.amount];
  };
  expect(since('2026-05-01')).toEqual(['day', 31, '0.200000']);
  expect(since('2026-04-30')).toEqual(['month', 2, '0.300000']);
  expect(since('2017-12-31')).toEqual(['year', 10, '0.300000']);
});

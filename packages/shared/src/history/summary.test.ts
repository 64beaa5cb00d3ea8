import { describe, expect, test } from 'vitest';
import { type Day, HOUR_MS, localDay, localTime, timeOn, toInstant } from '../days';
import { barsOf } from './bars';
import { hoursIn, includesDay, neighboursOf, periodAround, type PeriodKind } from './periods';
import { matchingDayOf, type PeriodRecords } from './records';
import { summarise } from './summary';
import { type LimitOn, type Measure, type Pouch, sumUsage, usageOf } from './usage';

const timezone = 'Europe/Stockholm';
const noLimit: LimitOn = () => null;

const pouchAt = (time: number, strengthMg: number | null = 6): Pouch => ({
  ...localTime(time, timezone),
  loggedAt: toInstant(time),
  timezone,
  strengthMg,
});

const on = (day: Day, count = 1, hour = 9, strengthMg?: number | null) =>
  Array.from({ length: count }, () => pouchAt(timeOn(day, timezone, hour), strengthMg));

interface View {
  now: [day: Day, hour: number];
  around?: Day;
  measure?: Measure;
  limitOn?: LimitOn;
}

function view(kind: PeriodKind, all: Pouch[], { now: [today, hour], ...options }: View) {
  const { around = today, measure = 'pouches', limitOn = noLimit } = options;
  const period = periodAround(kind, around, today);
  const pouchesOn = (day: Day | null) => all.filter((pouch) => pouch.day === day);
  const records: PeriodRecords = {
    period,
    firstDay: all[0]?.day ?? null,
    totals: all.map(({ day }) => ({ day, ...sumUsage(pouchesOn(day).map(usageOf)) })),
    pouches: all.filter(({ day }) => includesDay(period, day)),
    pouchBefore: all.findLast(({ day }) => day < period.from) ?? null,
    matchingDayPouches: pouchesOn(matchingDayOf(period, today)),
  };
  const present = { now: timeOn(today, timezone, hour), today, timezone };
  return {
    ...summarise(records, measure, limitOn, present),
    bars: barsOf(records, limitOn, today),
  };
}

describe('periods', () => {
  test('weeks end today, and page back to the first entry but not past today', () => {
    const week = periodAround('week', '2026-12-25', '2027-01-06');
    expect(week).toMatchObject({ from: '2026-12-24', to: '2026-12-30' });
    expect(neighboursOf(week, '2026-12-23', '2027-01-06')).toMatchObject({
      previous: { from: '2026-12-17', to: '2026-12-23' },
      next: { from: '2026-12-31', to: '2027-01-06' },
    });
    expect(neighboursOf(week, '2026-12-24', '2026-12-30')).toEqual({});
  });

  test('February of a leap year has 29 bars', () => {
    const { bars } = view('month', on('2028-02-29', 2), { now: ['2028-02-29', 12] });
    expect(bars).toHaveLength(29);
    expect(bars[28]?.usage.count).toBe(2);
  });

  test('the hour that the clocks repeat holds both of its pouches', () => {
    const twice = ['2026-10-25T00:30Z', '2026-10-25T01:30Z'].map((at) => pouchAt(Date.parse(at)));
    const day = view('day', twice, { now: ['2026-10-26', 9], around: '2026-10-25' });
    expect(day.bars.map(({ usage }) => usage.count).join('')).toBe('002000000000000000000000');
    expect(day.longestGap?.milliseconds).toBe(HOUR_MS);
    const lengths = ['2026-03-29', '2026-06-01', '2026-10-25'].map((d) => hoursIn(d, timezone));
    expect(lengths).toEqual([23, 24, 25]);
  });
});

test('no entries give no figures rather than zeros', () => {
  expect(view('week', [], { now: ['2026-06-10', 12], limitOn: () => 8 })).toMatchObject({
    usage: { count: 0 },
    average: null,
    change: null,
    withinLimit: null,
    busiestHour: null,
    longestGap: null,
  });
});

test('an average counts a pouch-free day, but not untracked days, today or days to come', () => {
  const pouches = [...on('2026-06-10', 9), ...on('2026-06-12', 6), ...on('2026-06-13', 1)];
  const month = view('month', pouches, { now: ['2026-06-13', 10] });
  expect(month.usage.count).toBe(16);
  expect(month.average).toEqual({ amount: 5, days: 3 });
});

describe('change', () => {
  test('today is compared with yesterday up to the same time', () => {
    const pouches = [...on('2026-06-09', 4, 9), ...on('2026-06-09', 8, 20), ...on('2026-06-10', 3)];
    const { change } = view('day', pouches, { now: ['2026-06-10', 12] });
    expect(change).toEqual({ ratio: -0.25, partial: true, perDay: false });
  });

  test('a part month is compared with the same part of the one before', () => {
    const may = [...on('2026-05-01', 6), ...on('2026-05-03', 4), ...on('2026-05-03', 50, 20)];
    const pouches = [...may, ...on('2026-05-20', 50), ...on('2026-06-02', 5)];
    const { change } = view('month', pouches, { now: ['2026-06-03', 12] });
    expect(change).toEqual({ ratio: -0.5, partial: true, perDay: false });
  });

  test('a short month is no improvement by itself', () => {
    const start = timeOn('2027-01-01', timezone, 9);
    const daily = Array.from({ length: 59 }, (_, day) => pouchAt(start + day * 24 * HOUR_MS));
    expect(localDay(start + 58 * 24 * HOUR_MS, timezone)).toBe('2027-02-28');
    const { change } = view('month', daily, { now: ['2027-03-05', 9], around: '2027-02-01' });
    expect(change).toMatchObject({ ratio: expect.closeTo(0) as number, perDay: true });
  });

  test('fewer pouches can be more nicotine, and unknown strengths are counted apart', () => {
    const [before, after] = [on('2026-06-09', 15, 9, 3), on('2026-06-10', 8, 9, 9)];
    const options: View = { now: ['2026-06-11', 9], around: '2026-06-10' };
    expect(view('day', [...before, ...after], options).change?.ratio).toBeCloseTo(-7 / 15);
    const all = [...before, ...after, ...on('2026-06-10', 2, 10, null)];
    const nicotine = view('day', all, { ...options, measure: 'nicotine' });
    expect(nicotine.change?.ratio).toBeCloseTo(0.6);
    expect(nicotine.usage).toEqual({ count: 10, nicotineMg: 72, withoutStrength: 2 });
  });

  test('a rise from nothing has no percentage, and a first week no comparison', () => {
    const pouches = [...on('2026-06-01'), ...on('2026-06-04')];
    expect(view('day', pouches, { now: ['2026-06-04', 12] }).change?.ratio).toBeNull();
    expect(view('week', pouches, { now: ['2026-06-04', 12] }).change).toBeNull();
  });
});

test('each day is held to its own limit, and the hours after it was used up are marked', () => {
  const pouches = [...on('2026-06-09', 4), ...on('2026-06-10', 2, 8), ...on('2026-06-10', 3, 11)];
  const options: View = { now: ['2026-06-10', 12], limitOn: (day) => (day < '2026-06-10' ? 4 : 3) };
  const week = view('week', pouches, options);
  expect(week.withinLimit).toEqual({ days: 1, of: 2 });
  expect(week.bars.map(({ over }) => over)).toEqual([0, 0, 0, 0, 0, 0, 2]);
  expect(week.busiestHour).toEqual({ index: 9, count: 4 });
  const marked = view('day', pouches, options).bars.filter(({ over }) => over > 0);
  expect(marked).toMatchObject([{ hour: 11, over: 2 }]);
});

test('the longest gap skips the night around a day, and runs on through pouch-free days', () => {
  const pouches = [
    ...on('2026-06-08', 1, 22),
    ...on('2026-06-09', 1, 9),
    ...on('2026-06-09', 1, 12),
  ];
  const gapIn = (kind: PeriodKind, options: View) => {
    const gap = view(kind, pouches, options).longestGap;
    return [(gap?.milliseconds ?? 0) / HOUR_MS, gap?.until];
  };
  expect(gapIn('day', { now: ['2026-06-20', 9], around: '2026-06-09' })).toEqual([3, pouches[2]]);
  expect(gapIn('week', { now: ['2026-06-09', 13] })).toEqual([11, pouches[1]]);
  expect(gapIn('day', { now: ['2026-06-11', 12] })).toEqual([48, 'now']);
  const pastWeek = gapIn('week', { now: ['2026-06-18', 9], around: '2026-06-09' });
  expect(pastWeek).toEqual([60, 'end of period']);
});

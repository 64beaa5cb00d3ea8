import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  clockTime,
  daysBetween,
  eachDay,
  HOUR_MS,
  instantSchema,
  monthOf,
  timeOn,
  timezoneSchema,
  weekEnding,
  zoneOf,
} from './days';

test('periods follow the calendar', () => {
  expect(weekEnding('2027-01-06')).toEqual({ from: '2026-12-31', to: '2027-01-06' });
  expect(eachDay(monthOf('2028-02-10'))).toHaveLength(29);
  expect(daysBetween('2026-03-22', '2026-04-05')).toBe(14);
});

test.each([
  ['Europe/Stockholm', '2026-03-29', 23],
  ['Europe/Stockholm', '2026-10-25', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['Australia/Lord_Howe', '2026-10-04', 23.5],
])('in %s, %s has %d hours', (zone, day, hours) => {
  expect((timeOn(addDays(day, 1), zone) - timeOn(day, zone)) / HOUR_MS).toBe(hours);
});

test.each([
  ['2026-10-25', 2, '2026-10-25T00:30:00.000Z'],
  ['2026-10-25', 3, '2026-10-25T02:30:00.000Z'],
  ['2026-03-29', 2, '2026-03-29T01:30:00.000Z'],
  ['2026-03-29', 4, '2026-03-29T02:30:00.000Z'],
])('in Stockholm on %s, half past %i is %s', (day, hour, instant) => {
  expect(new Date(timeOn(day, 'Europe/Stockholm', hour, 30)).toISOString()).toBe(instant);
});

test('a wall-clock time survives the round trip in a zone with minutes in its offset', () => {
  expect(clockTime(timeOn('2026-09-16', 'Asia/Kathmandu', 0, 10), 'Asia/Kathmandu')).toBe('00:10');
});

test('zones and instants come out in one spelling', () => {
  expect(timezoneSchema.parse(' europe/stockholm ')).toBe('Europe/Stockholm');
  expect(timezoneSchema.parse('Asia/Kolkata')).toBe('Asia/Kolkata');
  expect(instantSchema.parse('2026-09-15T19:00:00.123456-05:00')).toBe('2026-09-16T00:00:00.123Z');
});

test('a run of times reads as Intl reads each, across clock changes', () => {
  const zone = fc.constantFrom('Europe/Stockholm', 'America/Santiago', 'Australia/Lord_Howe');
  const month = fc.constantFrom('2026-03-25', '2026-09-01', '2026-10-20');
  const minutes = fc.integer({ min: 200, max: 900 });
  const property = fc.property(zone, month, minutes, (timeZone, start, gap) => {
    const intl = new Intl.DateTimeFormat('sv', { timeZone, timeStyle: 'short' });
    const times = Array.from({ length: 90 }, (_, n) => Date.parse(start) + n * gap * 60_000);
    expect(times.map((time) => clockTime(time, timeZone))).toEqual(times.map(intl.format));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ['Asia/Kolkata', '2026-09-16', 5, '05:45'],
  ['America/Not_Yet', '2026-09-15', 21, '21:15'],
  ['Pacific/Not_Yet', '2026-09-16', 14, '14:15'],
])('an entry in %s keeps its own day and hour on this phone', (timezone, day, hour, shown) => {
  const loggedAt = '2026-09-16T00:15:00.000Z';
  const zone = zoneOf({ loggedAt, day, hour, timezone });
  expect(clockTime(Date.parse(loggedAt), zone)).toBe(shown);
  expect(timeOn(day, zone, hour, Number(shown.slice(3)))).toBe(Date.parse(loggedAt));
});

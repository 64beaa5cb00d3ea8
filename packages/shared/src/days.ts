import { tzOffset } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';

/** A calendar date with no zone, as YYYY-MM-DD. Days compare and sort as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** For durations only: a calendar day can have 23 or 25 hours. */
export const DAY_MS = 24 * HOUR_MS;

export const ALL_DAYS: DayRange = { from: '1900-01-01', to: '9999-12-31' };

export const toInstant = (time: number) => new Date(time).toISOString();

const dayOfUtc = (date: Date): Day => date.toISOString().slice(0, 10);

const lastSpans = new Map<string, { start: number; steadyOffset: number | undefined }>();

/** Intl is slow, and entries come in runs: an offset that holds for a whole day is asked for once. */
function offsetAt(time: number, timezone: string): number {
  const ask = (at: number) => tzOffset(timezone, new Date(at));
  const start = Math.floor(time / DAY_MS) * DAY_MS;
  let span = lastSpans.get(timezone);
  if (span?.start !== start) {
    const offset = ask(start);
    span = { start, steadyOffset: offset === ask(start + DAY_MS) ? offset : undefined };
    lastSpans.set(timezone, span);
  }
  return span.steadyOffset ?? ask(time);
}

/** A date whose UTC fields are what a clock in the zone shows. */
export const wallClockAt = (time: number, timezone: string) =>
  new Date(time + offsetAt(time, timezone) * MINUTE_MS);

/** As HH:mm. */
export const clockTime = (time: number, timezone: string) =>
  wallClockAt(time, timezone).toISOString().slice(11, 16);

/** Slow on phones, so entries store the result. */
export function localTime(time: number, timezone: string): { day: Day; hour: number } {
  const wallClock = wallClockAt(time, timezone);
  return { day: dayOfUtc(wallClock), hour: wallClock.getUTCHours() };
}

export const localDay = (time: number, timezone: string) => localTime(time, timezone).day;

/**
 * The moment when a wall clock in the zone shows this time; midnight by default. Of a repeated time
 * it gives the first, and a time that the clocks skip moves forward with them.
 */
export function timeOn(day: Day, timezone: string, hour = 0, minute = 0): number {
  const wallClock = Date.parse(day) + hour * HOUR_MS + minute * MINUTE_MS;
  const byOffsetAt = (time: number) => wallClock - tzOffset(timezone, new Date(time)) * MINUTE_MS;
  const [before, after] = [byOffsetAt(wallClock - DAY_MS), byOffsetAt(wallClock + DAY_MS)];
  if (before === after || byOffsetAt(before) === before) return before;
  return byOffsetAt(after) === after ? after : before;
}

export const addDays = (day: Day, count: number) =>
  dayOfUtc(addCalendarDays(new UTCDate(day), count));

export const addMonths = (day: Day, count: number) =>
  dayOfUtc(addCalendarMonths(new UTCDate(day), count));

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(new UTCDate(to), new UTCDate(from));

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export function eachDay({ from, to }: DayRange): Day[] {
  const days: Day[] = [];
  const last = new Date(to);
  for (const date = new Date(from); date <= last; date.setUTCDate(date.getUTCDate() + 1)) {
    days.push(dayOfUtc(date));
  }
  return days;
}

export const weekEnding = (day: Day): DayRange => ({ from: addDays(day, -6), to: day });

export function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

const knownZones = new Map<string, string>();

/** The zone's name in its proper letter case, or undefined when it is not an IANA name. */
function findZone(name: string): string | undefined {
  const key = name.toLowerCase();
  if (!knownZones.has(key) && /^[a-z][\w+/-]{0,63}$/.test(key)) {
    try {
      const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
      // Intl swaps some current names for retired ones, such as Asia/Calcutta.
      knownZones.set(key, timeZone.toLowerCase() === key ? timeZone : name);
    } catch {
      return undefined;
    }
  }
  return knownZones.get(key);
}

/**
 * The zone in which to read an entry's times. A phone may not know the one that another device
 * froze, and then uses the offset that the entry's own day and hour imply.
 */
export function zoneOf(entry: { loggedAt: string; day: Day; hour: number; timezone: string }) {
  if (findZone(entry.timezone)) return entry.timezone;
  const hours =
    entry.hour - Math.floor((Date.parse(entry.loggedAt) - Date.parse(entry.day)) / HOUR_MS);
  return `${hours < 0 ? '-' : '+'}${String(Math.abs(hours)).padStart(2, '0')}:00`;
}

export const timezoneSchema = z
  .string()
  .trim()
  .overwrite((name) => findZone(name) ?? name)
  .refine((name) => findZone(name) !== undefined, 'Use a time zone name such as Europe/Stockholm.');

export const daySchema = z.iso
  .date('Use a date such as 2026-09-15.')
  .refine((day) => day >= '2000' && day < '2200', 'Use a date between the years 2000 and 2199.');

/** Takes any offset and gives UTC with milliseconds, so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Use a time such as 2026-09-15T19:00:00Z.' })
  .refine((text) => text >= '2000' && text < '9999', {
    abort: true,
    error: 'Use a time between the years 2000 and 9998.',
  })
  .overwrite((text) => (/\.\d{3}Z$/.test(text) ? text : toInstant(Date.parse(text))));

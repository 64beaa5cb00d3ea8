import { addDays, type Day } from '../days';

/** The finished days that the cards speak of. */
export const WINDOW_DAYS = 28;
/** Only a trend that is too slow to show in the window looks this far back. */
export const LONG_WINDOW_DAYS = 84;

export interface DayUsage {
  day: Day;
  count: number;
  /** How many of the pouches have a known strength, and their nicotine together. */
  measured: number;
  nicotineMg: number;
}

export interface Usage {
  /** The day under way, which no daily average includes. */
  today: Day;
  /** Each finished day of the window, oldest first, empty days too. */
  days: DayUsage[];
  /** The days of the long window that come before those. */
  earlier: DayUsage[];
  /** Pouches in each hour of the clock, over the window and today. */
  hours: { hour: number; count: number }[];
}

export const periodStartOf = ({ days, today }: Usage) => days[0]?.day ?? today;

/** Days before the first entry were not tracked, so they are no part of the window. */
export function windowStart(firstLoggedDay: Day, today: Day, length: number): Day {
  const earliest = addDays(today, -length);
  return firstLoggedDay > earliest ? firstLoggedDay : earliest;
}

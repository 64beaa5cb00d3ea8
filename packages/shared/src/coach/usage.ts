import { addDays, type Day } from '../days';

/** The coach reads no further back than this many finished days. */
export const WINDOW_DAYS = 28;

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
  /** Pouches in each hour of the clock, over those days and today. */
  hours: { hour: number; count: number }[];
}

export const periodStartOf = ({ days, today }: Usage) => days[0]?.day ?? today;

/** Days before the first entry were not tracked, so they are no part of the window. */
export function windowStart(firstLoggedDay: Day, today: Day): Day {
  const earliest = addDays(today, -WINDOW_DAYS);
  return firstLoggedDay > earliest ? firstLoggedDay : earliest;
}

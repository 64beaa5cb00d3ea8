import { addDays, addMonths, type Day, type DayRange, eachDay, weekdayOf } from '../days';
import { ratioOfChange } from './change';
import { amountOf, type DayUsage, type Measure, usageLookup } from './usage';

export type TrendSpan = 'quarter' | 'year' | 'all';

const WINDOW_DAYS = 7;
/** About one for every two points of a phone's width: more could not be told apart. */
const MOST_POINTS = 150;

/** Finished days since the first entry, or null before there is one. */
export function trendRangeOf(span: TrendSpan, firstDay: Day | null, today: Day): DayRange | null {
  if (firstDay === null || firstDay >= today) return null;
  const start = span === 'all' ? firstDay : addMonths(today, span === 'year' ? -12 : -3);
  return { from: start > firstDay ? start : firstDay, to: addDays(today, -1) };
}

/** The range with the earlier days that its first average takes in. */
export function withRunUp({ from, to }: DayRange, firstDay: Day): DayRange {
  const start = addDays(from, 1 - WINDOW_DAYS);
  return { from: start > firstDay ? start : firstDay, to };
}

export interface TrendRecords {
  range: DayRange;
  firstDay: Day;
  /** Of the range with its run-up. */
  totals: readonly DayUsage[];
}

export interface TrendPoint {
  day: Day;
  amount: number;
  /** Of the 7 days that end on this one, or of as many as were tracked. */
  average: number;
}

export function movingAverageOf(
  { range, firstDay, totals }: TrendRecords,
  measure: Measure,
): TrendPoint[] {
  const usageOn = usageLookup(totals);
  const window: number[] = [];
  const points = eachDay(withRunUp(range, firstDay)).map((day) => {
    const amount = amountOf(usageOn(day), measure);
    if (window.push(amount) > WINDOW_DAYS) window.shift();
    return { day, amount, average: window.reduce((sum, each) => sum + each) / window.length };
  });
  return points.filter(({ day }) => day >= range.from);
}

/** The last week against the first, once they no longer overlap. */
export function trendChangeOf(points: readonly TrendPoint[]) {
  const [first, last] = [points[WINDOW_DAYS - 1], points.at(-1)];
  if (!first || !last || points.length < 2 * WINDOW_DAYS) return null;
  return { since: first.day, ratio: ratioOfChange(first.average, last.average) };
}

/** Evenly spaced points that include the first and the last. */
export function thinOut<Point>(points: Point[]): Point[] {
  if (points.length <= MOST_POINTS) return points;
  const stride = (points.length - 1) / (MOST_POINTS - 1);
  const kept = new Set(Array.from({ length: MOST_POINTS }, (_, step) => Math.round(step * stride)));
  return points.filter((_, index) => kept.has(index));
}

/** Pouches by weekday (0 is Sunday), then by hour. */
export function weekdayHoursOf(days: readonly { day: Day; hours: readonly number[] }[]) {
  const grid = Array.from({ length: 7 }, () => Array<number>(24).fill(0));
  for (const { day, hours } of days) {
    const weekday = weekdayOf(day);
    grid[weekday] = hours.map((count, hour) => count + (grid[weekday]?.[hour] ?? 0));
  }
  return grid;
}

import { type Day, type DayRange, daysBetween, eachDay } from '../days';
import { fromMicros, type Money, toMicros, totalsByCurrency } from '../money';
import { eachMonth } from './periods';

/** Pouches paid for in one currency, or with `spend` null, those without a price. */
interface Spending {
  count: number;
  spend: Money | null;
}

export const sumSpending = (rows: readonly Spending[]) => ({
  totals: totalsByCurrency(rows.flatMap(({ spend }) => spend ?? [])),
  count: rows.reduce((sum, { count }) => sum + count, 0),
  unpriced: rows.reduce((sum, { count, spend }) => sum + (spend ? 0 : count), 0),
});

export type SpendingSum = ReturnType<typeof sumSpending>;

/** The most used first. */
export function spendingByProduct(rows: readonly (Spending & { productId: string | null })[]) {
  return [...new Set(rows.map(({ productId }) => productId))]
    .map((id) => ({ id, ...sumSpending(rows.filter(({ productId }) => productId === id)) }))
    .sort((a, b) => b.count - a.count);
}

const MOST_BARS = 31;
/** How many characters of a day name its day, month or year. */
const KEY_LENGTHS = { day: 10, month: 7, year: 4 };

export type SpendUnit = keyof typeof KEY_LENGTHS;

function startsOf(range: DayRange): { unit: SpendUnit; starts: Day[] } {
  if (daysBetween(range.from, range.to) < MOST_BARS) return { unit: 'day', starts: eachDay(range) };
  const months = eachMonth(range);
  if (months.length <= MOST_BARS) return { unit: 'month', starts: months };
  return { unit: 'year', starts: [...new Set(months.map((day) => `${day.slice(0, 4)}-01-01`))] };
}

/** Days that share this many characters fall in one bar of the range's chart. */
export const barKeyLength = (range: DayRange) => KEY_LENGTHS[startsOf(range).unit];

/** One currency's spend by day, month or year: the finest that fits on a chart. */
export function spendOverTime(
  rows: readonly (Spending & { day: Day })[],
  range: DayRange,
  currency: string,
) {
  const { unit, starts } = startsOf(range);
  const keyOf = (day: Day) => day.slice(0, KEY_LENGTHS[unit]);
  const micros = new Map<string, bigint>();
  for (const { day, spend } of rows) {
    if (spend?.currency !== currency) continue;
    micros.set(keyOf(day), (micros.get(keyOf(day)) ?? 0n) + toMicros(spend.amount));
  }
  const bars = starts.map((start) => ({
    start,
    spend: { currency, amount: fromMicros(micros.get(keyOf(start)) ?? 0n) },
  }));
  return { unit, bars };
}

import type { Day } from '../days';
import type { Entry } from '../entries/schemas';

export type Measure = 'pouches' | 'nicotine';

export interface Usage {
  count: number;
  nicotineMg: number;
  /** Pouches that are in `count` but add nothing to `nicotineMg`. */
  withoutStrength: number;
}

export interface DayUsage extends Usage {
  day: Day;
}

export type Pouch = Pick<Entry, 'loggedAt' | 'day' | 'hour' | 'timezone' | 'strengthMg'>;

/** The limit of a day, or null when no goal covers it. */
export type LimitOn = (day: Day) => number | null;

const NO_USAGE: Usage = { count: 0, nicotineMg: 0, withoutStrength: 0 };

export const amountOf = (usage: Usage, measure: Measure) =>
  measure === 'pouches' ? usage.count : usage.nicotineMg;

export const usageOf = ({ strengthMg }: Pouch): Usage => ({
  count: 1,
  nicotineMg: strengthMg ?? 0,
  withoutStrength: strengthMg === null ? 1 : 0,
});

export function sumUsage(parts: readonly Usage[]): Usage {
  const sum = { ...NO_USAGE };
  for (const part of parts) {
    sum.count += part.count;
    sum.nicotineMg += part.nicotineMg;
    sum.withoutStrength += part.withoutStrength;
  }
  // Strengths have two decimals, and rounding to them removes what floats add.
  return { ...sum, nicotineMg: Math.round(sum.nicotineMg * 100) / 100 };
}

/** The store leaves out days without entries. This answers for those too. */
export function usageLookup(totals: readonly DayUsage[]): (day: Day) => Usage {
  const byDay = new Map(totals.map((total) => [total.day, total]));
  return (day) => byDay.get(day) ?? NO_USAGE;
}

export const excessOver = (count: number, limit: number | null) =>
  limit === null ? 0 : Math.max(0, count - limit);

/** The index of the largest count, the earliest on a tie, or null when all are 0. */
export function busiestOf(counts: readonly number[]): { index: number; count: number } | null {
  const count = Math.max(0, ...counts);
  return count > 0 ? { index: counts.indexOf(count), count } : null;
}

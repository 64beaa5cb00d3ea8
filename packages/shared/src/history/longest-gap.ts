import { addDays, timeOn } from '../days';
import { includesDay } from './periods';
import type { PeriodRecords, Present } from './records';
import type { Pouch } from './usage';

export interface Gap {
  milliseconds: number;
  after: Pouch;
  /** The pouch that ended it, or how far it was measured when none did. */
  until: Pouch | 'now' | 'end of period';
}

/**
 * The longest time between two pouches of the period, or since the last one. The hours before the
 * first and after the last pouch are only the night, and count once a whole day is pouch-free.
 */
export function longestGapOf(
  { period, pouches, pouchBefore }: PeriodRecords,
  { now, today, timezone }: Present,
): Gap | null {
  const opensEmpty = pouches[0]?.day !== period.from;
  const marks = pouchBefore && opensEmpty ? [pouchBefore, ...pouches] : pouches;

  const gaps = marks.flatMap((after, index): Gap[] => {
    const gapUntil = (until: Gap['until'], time: number) => [
      { after, until, milliseconds: Math.max(0, time - Date.parse(after.loggedAt)) },
    ];
    const next = marks[index + 1];
    if (next) return gapUntil(next, Date.parse(next.loggedAt));
    if (includesDay(period, today)) return gapUntil('now', now);
    if (after.day === period.to) return [];
    return gapUntil('end of period', timeOn(addDays(period.to, 1), timezone));
  });

  return gaps.reduce<Gap | null>(
    (longest, gap) => (longest && longest.milliseconds >= gap.milliseconds ? longest : gap),
    null,
  );
}

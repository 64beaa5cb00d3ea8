import { type DayRange, eachDay } from '../days';
import { hourlyUsage } from './bars';
import { changeOf } from './change';
import { longestGapOf } from './longest-gap';
import { averagedRangeOf, isTracked, type PeriodRecords, type Present } from './records';
import { amountOf, busiestOf, type LimitOn, type Measure, sumUsage, usageLookup } from './usage';

export function summarise(
  records: PeriodRecords,
  measure: Measure,
  limitOn: LimitOn,
  present: Present,
) {
  const { period, firstDay, totals, pouches } = records;
  const { today } = present;
  const usageOn = usageLookup(totals);
  const trackedIn = (range: DayRange) =>
    eachDay(range).filter((day) => isTracked(day, firstDay, today));

  // Today is left out too: until it ends, it would lower the average.
  const finished = trackedIn(averagedRangeOf(period)).filter((day) => day < today);
  const finishedAmount = amountOf(sumUsage(finished.map(usageOn)), measure);

  const verdicts = trackedIn(period).flatMap((day) => {
    const limit = limitOn(day);
    return limit === null ? [] : [usageOn(day).count <= limit];
  });

  return {
    usage: sumUsage(eachDay(period).map(usageOn)),
    average:
      finished.length > 0
        ? { amount: finishedAmount / finished.length, days: finished.length }
        : null,
    change: changeOf(records, measure, present),
    withinLimit:
      verdicts.length > 0 ? { days: verdicts.filter(Boolean).length, of: verdicts.length } : null,
    busiestHour: busiestOf(hourlyUsage(pouches).map(({ count }) => count)),
    longestGap: longestGapOf(records, present),
  };
}

export type Summary = ReturnType<typeof summarise>;

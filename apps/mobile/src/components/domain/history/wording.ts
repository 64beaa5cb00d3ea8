import { addDays, type Day, zoneOf } from '@pouch/shared/days';
import type { UsageBar } from '@pouch/shared/history/bars';
import type { Change } from '@pouch/shared/history/change';
import type { Gap } from '@pouch/shared/history/longest-gap';
import type { Period, PeriodKind } from '@pouch/shared/history/periods';
import type { Measure, Pouch } from '@pouch/shared/history/usage';
import {
  formatDay,
  formatDayRange,
  formatHour,
  formatMg,
  formatNumber,
  formatPouches,
  formatTime,
} from '~/lib/format';
import type { Remark } from '../charts/headline';

export const joinFacts = (...facts: (string | false)[]) => facts.filter(Boolean).join(' · ');

export const formatAmount = (amount: number, measure: Measure) =>
  measure === 'pouches' ? formatPouches(amount) : formatMg(amount);

export function describePeriod({ kind, from, to }: Period, today: Day): string {
  if (kind === 'month') return formatDay(from, 'month');
  const year = to.slice(0, 4);
  const thisYear = today.startsWith(year);
  if (kind === 'week') return formatDayRange(from, to) + (thisYear ? '' : `, ${year}`);
  if (from === today) return 'Today';
  if (from === addDays(today, -1)) return 'Yesterday';
  return formatDay(from, thisYear ? 'medium' : 'date');
}

export function describeBar({ day, hour, usage, over, tracked }: UsageBar, measure: Measure) {
  const when = hour === null ? formatDay(day) : formatHour(hour);
  if (!tracked) return joinFacts(when, 'not tracked');
  if (measure === 'pouches') {
    return joinFacts(when, formatPouches(usage.count), over > 0 && `${over} over`);
  }
  const { nicotineMg, withoutStrength } = usage;
  return joinFacts(
    when,
    formatMg(nicotineMg),
    withoutStrength > 0 && `${withoutStrength} without a strength`,
  );
}

export const describeMissingStrength = (count: number) =>
  `${formatPouches(count)} without a strength ${count === 1 ? 'is' : 'are'} not in the mg.`;

const periodsBefore: Record<PeriodKind, { whole: string; part: string }> = {
  day: { whole: 'the day before', part: 'this time yesterday' },
  week: { whole: 'the 7 days before', part: 'this time last week' },
  month: { whole: 'the month before', part: 'this time last month' },
};

export function describeRatio(ratio: number | null, other: string, rate = ''): Remark {
  if (ratio === null) return { direction: 'up', text: `Up from none ${other}` };
  const percent = Math.round(Math.abs(ratio) * 100);
  if (percent === 0) return { direction: 'level', text: `The same${rate} as ${other}` };
  return {
    direction: ratio < 0 ? 'down' : 'up',
    text: `${formatNumber(percent)}% ${ratio < 0 ? 'less' : 'more'}${rate} than ${other}`,
  };
}

export const describeChange = ({ ratio, partial, perDay }: Change, kind: PeriodKind) =>
  describeRatio(ratio, periodsBefore[kind][partial ? 'part' : 'whole'], perDay ? ' a day' : '');

const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

export function describeGap({ after, until }: Gap, period: Period): string {
  const moment = (pouch: Pouch) => {
    const { day } = pouch;
    const time = formatTime(pouch.loggedAt, zoneOf(pouch));
    if (period.kind === 'day' && day === period.from) return time;
    const withinWeek = period.kind === 'week' && day >= period.from;
    return unbroken(`${formatDay(day, withinWeek ? 'weekdayShort' : 'short')} ${time}`);
  };
  if (until === 'now') return `Since ${moment(after)}, and counting`;
  if (until === 'end of period') return `From ${moment(after)} on`;
  return `${moment(after)} to ${moment(until)}`;
}

import { weekdayOf } from '../days';
import type { Finding } from './schemas';
import { directionOf, mean, sum } from './statistics';
import { type DayUsage, periodStartOf, type Usage } from './usage';
import { days, figure, percent, pouches } from './wording';

/** Each weekday is then in both halves. */
const TREND_DAYS = 14;
/** With more pouches of unknown strength than this leaves, nicotine would be a guess. */
const MEASURED_SHARE = 0.8;

interface Half {
  days: DayUsage[];
  perDay: number;
  measuredShare: number;
  strengthMg: number;
}

function halfOf(part: DayUsage[]): Half {
  const count = sum(part.map((day) => day.count));
  const measured = sum(part.map((day) => day.measured));
  return {
    days: part,
    perDay: count / part.length,
    measuredShare: count === 0 ? 0 : measured / count,
    strengthMg: sum(part.map((day) => day.nicotineMg)) / measured,
  };
}

/** Days for which `valueOf` gives nothing are left out. */
function compare(
  early: Half,
  late: Half,
  valueOf: (day: DayUsage, half: Half) => number | undefined,
) {
  return directionOf(
    [early, late].flatMap((half) =>
      half.days.flatMap((day) => {
        const value = valueOf(day, half);
        return value === undefined
          ? []
          : { value, weekday: weekdayOf(day.day), late: half === late };
      }),
    ),
  );
}

const countOf = ({ count }: DayUsage) => count;

const strengthOf = ({ nicotineMg, measured }: DayUsage) =>
  measured === 0 ? undefined : nicotineMg / measured;

/** A pouch of unknown strength is taken to be as strong as the others of its half. */
const nicotineOf = ({ nicotineMg, count, measured }: DayUsage, { strengthMg }: Half) =>
  nicotineMg + (count - measured) * strengthMg;

function describeCount(early: Half, late: Half) {
  const figures =
    `You logged ${pouches(late.perDay)} a day in the last ${days(late.days.length)}, ` +
    `and ${figure(early.perDay)} in the ${early.days.length} before.`;
  const direction = compare(early, late, countOf);
  if (direction === 'steady') {
    return {
      title: 'No clear trend',
      text: `${figures} Any change is within your usual ups and downs.`,
    };
  }
  const size =
    early.perDay === 0 ? 'from none' : percent(Math.abs(late.perDay - early.perDay) / early.perDay);
  return {
    title: `${direction === 'down' ? 'Down' : 'Up'} ${size}`,
    text: `${figures} The change is bigger than your usual ups and downs.`,
  };
}

/** Speaks up when stronger pouches make the count look better than the nicotine does. */
function describeNicotine(early: Half, late: Half) {
  if (Math.min(early.measuredShare, late.measuredShare) < MEASURED_SHARE) return undefined;
  if (compare(early, late, strengthOf) !== 'up') return undefined;
  const nicotine = compare(early, late, nicotineOf);
  const fewer = compare(early, late, countOf) === 'down';
  if (nicotine === 'down' || (nicotine === 'steady' && !fewer)) return undefined;

  const rising = fewer ? 'Fewer pouches, more nicotine' : 'More nicotine';
  const change = (valueOf: (half: Half) => number) =>
    `from ${figure(valueOf(early))} to ${figure(valueOf(late))}`;
  return {
    title: nicotine === 'up' ? rising : 'Fewer pouches, but stronger ones',
    text:
      `Your average pouch went ${change((half) => half.strengthMg)} mg. ` +
      `So while your count went ${change((half) => half.perDay)} a day, the nicotine in ` +
      `those pouches went ${change((half) => half.perDay * half.strengthMg)} mg a day.`,
  };
}

function describeTrend(period: DayUsage[]) {
  const counts = period.map(countOf);
  if (sum(counts) === 0) {
    return [
      {
        title: 'Nothing logged lately',
        text: `You logged no pouches in the last ${days(period.length)}.`,
      },
    ];
  }
  if (period.length < TREND_DAYS) {
    return [
      {
        title: 'Too early for a trend',
        text:
          `You logged ${pouches(mean(counts))} a day over ${days(period.length)}. ` +
          `It takes ${TREND_DAYS} to tell a trend from ordinary ups and downs.`,
      },
    ];
  }
  const middle = Math.ceil(period.length / 2);
  const [early, late] = [halfOf(period.slice(0, middle)), halfOf(period.slice(middle))];
  const count = describeCount(early, late);
  const empty = counts.filter((logged) => logged === 0).length;
  if (empty > 0) count.text += ` This counts ${days(empty)} with nothing logged as 0.`;
  const nicotine = describeNicotine(early, late);
  return nicotine ? [count, nicotine] : [count];
}

export function findTrends(usage: Usage): Finding[] {
  if (usage.days.length === 0) return [];
  const periodStart = periodStartOf(usage);
  return describeTrend(usage.days).map((card) => ({ kind: 'trend', periodStart, ...card }));
}

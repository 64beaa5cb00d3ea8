import { weekdayOf } from '../days';
import type { Finding } from './schemas';
import { CUTOFFS, type Direction, directionOf, mean, sum } from './statistics';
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

function halvesOf(period: DayUsage[]): [early: Half, late: Half] {
  const middle = Math.ceil(period.length / 2);
  return [halfOf(period.slice(0, middle)), halfOf(period.slice(middle))];
}

/** Days for which `valueOf` gives nothing are left out. */
function compare(
  early: Half,
  late: Half,
  valueOf: (day: DayUsage, half: Half) => number | undefined,
  cutoff?: number,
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
    cutoff,
  );
}

const countOf = ({ count }: DayUsage) => count;

const strengthOf = ({ nicotineMg, measured }: DayUsage) =>
  measured === 0 ? undefined : nicotineMg / measured;

/** A pouch of unknown strength is taken to be as strong as the others of its half. */
const nicotineOf = ({ nicotineMg, count, measured }: DayUsage, { strengthMg }: Half) =>
  nicotineMg + (count - measured) * strengthMg;

function describeCount(early: Half, late: Half, direction: Direction) {
  const figures =
    `You logged ${pouches(late.perDay)} a day in the last ${days(late.days.length)}, ` +
    `and ${figure(early.perDay)} in the ${early.days.length} before.`;

  const empty = [...early.days, ...late.days].filter(({ count }) => count === 0).length;
  const zeros = empty > 0 ? ` This counts ${days(empty)} with nothing logged as 0.` : '';
  if (direction === 'steady') {
    return {
      title: 'No clear trend',
      text: `${figures} Any change is within your usual ups and downs.${zeros}`,
    };
  }
  const size =
    early.perDay === 0 ? 'from none' : percent(Math.abs(late.perDay - early.perDay) / early.perDay);
  return {
    title: `${direction === 'down' ? 'Down' : 'Up'} ${size}`,
    text: `${figures} The change is bigger than your usual ups and downs.${zeros}`,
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

/** A second look at the same days, so it is held to a stricter level. */
function describeSlowTrend(period: DayUsage[], earlier: DayUsage[]) {
  const [first] = earlier;
  if (!first || earlier.length < TREND_DAYS) return undefined;
  const [early, late] = halvesOf([...earlier, ...period]);
  const direction = compare(early, late, countOf, CUTOFFS.strict);
  if (direction === 'steady') return undefined;
  return { ...describeCount(early, late, direction), periodStart: first.day };
}

function describeTrend({ days: period, earlier }: Usage) {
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
  const [early, late] = halvesOf(period);
  const direction = compare(early, late, countOf);
  const slow = direction === 'steady' ? describeSlowTrend(period, earlier) : undefined;
  const count = slow ?? describeCount(early, late, direction);
  const nicotine = describeNicotine(early, late);
  return nicotine ? [count, nicotine] : [count];
}

export function findTrends(usage: Usage): Finding[] {
  if (usage.days.length === 0) return [];
  const periodStart = periodStartOf(usage);
  return describeTrend(usage).map((card) => ({ kind: 'trend', periodStart, ...card }));
}

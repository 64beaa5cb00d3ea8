import type { Finding } from './schemas';
import { isPeak, sum } from './statistics';
import { periodStartOf, type Usage } from './usage';
import { clock, percent, pouches } from './wording';

const busiestFirst = ({ hours }: Usage) =>
  [...hours].sort((a, b) => b.count - a.count || a.hour - b.hour);

/** The busiest hour, if it stands out from the rest of the day. */
export function peakHourOf(usage: Usage): number | undefined {
  const hours = busiestFirst(usage);
  return isPeak(hours.map(({ count }) => count)) ? hours[0]?.hour : undefined;
}

export function findPeak(usage: Usage): Finding[] {
  const [first, second] = busiestFirst(usage);
  if (!first) return [];
  const total = sum(usage.hours.map(({ count }) => count));
  const share = `${first.count} of your ${pouches(total)} (${percent(first.count / total)})`;
  const next = second ? ` Next comes ${clock(second.hour)}, with ${second.count}.` : '';
  return [
    {
      kind: 'peak_time',
      title:
        peakHourOf(usage) === undefined ? 'No hour stands out' : `Busiest at ${clock(first.hour)}`,
      text: `You logged ${share} in the hour from ${clock(first.hour)}.${next}`,
      periodStart: periodStartOf(usage),
    },
  ];
}

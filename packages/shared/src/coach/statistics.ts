export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / values.length;

/** One day's value of something measured, in the earlier or the later half of a period. */
export interface Sample {
  value: number;
  weekday: number;
  late: boolean;
}

export type Direction = 'down' | 'steady' | 'up';

/** Normal quantiles that leave 3% and 1% in the two tails: the flat histories called a trend. */
export const CUTOFFS = { usual: 2.17, strict: 2.58 };
/** Very regular habits make even a trivial change stand out. */
const SMALLEST_CHANGE = 0.05;
/** With fewer degrees of freedom there is too little to measure the noise from. */
const LEAST_FREEDOM = 4;

/** The same cutoff for Student's t, by the Cornish-Fisher expansion. */
function cutoffFor(z: number, freedom: number) {
  return (
    z + (z ** 3 + z) / (4 * freedom) + (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * freedom ** 2)
  );
}

/**
 * Whether the later half differs from the earlier by more than the samples' own noise: a t-test of
 * the halves within each weekday, so that heavy weekends count as neither a trend nor noise.
 */
export function directionOf(samples: readonly Sample[], cutoff = CUTOFFS.usual): Direction {
  const weekdays = new Set(samples.map(({ weekday }) => weekday));
  const centred = [...weekdays].flatMap((weekday) => {
    const alike = samples.filter((sample) => sample.weekday === weekday);
    const usual = mean(alike.map(({ value }) => value));
    const shareLate = mean(alike.map(({ late }) => Number(late)));
    return alike.map(({ value, late }) => ({ x: Number(late) - shareLate, y: value - usual }));
  });
  const freedom = samples.length - weekdays.size - 1;
  const spread = sum(centred.map(({ x }) => x ** 2));
  if (freedom < LEAST_FREEDOM || spread === 0) return 'steady';

  const change = sum(centred.map(({ x, y }) => x * y)) / spread;
  const variance = sum(centred.map(({ x, y }) => (y - change * x) ** 2)) / freedom;
  const noise = cutoffFor(cutoff, freedom) * Math.sqrt(variance / spread);
  const trivial = SMALLEST_CHANGE * mean(samples.map(({ value }) => value));
  if (Math.abs(change) <= Math.max(noise, trivial)) return 'steady';
  return change < 0 ? 'down' : 'up';
}

/** The hours of a waking day, against which the busiest is judged. Sleep would flatter any hour. */
const BUSY_HOURS = 12;
const PEAK_DEVIATIONS = 2.5;

/** Whether the first of these hourly counts, busiest first, is more than chance would give. */
export function isPeak(busiestFirst: readonly number[]): boolean {
  const usual = sum(busiestFirst.slice(0, BUSY_HOURS)) / BUSY_HOURS;
  // Counts vary by about their square root, and by no less than a pouch.
  return (busiestFirst[0] ?? 0) > usual + PEAK_DEVIATIONS * Math.sqrt(Math.max(1, usual));
}

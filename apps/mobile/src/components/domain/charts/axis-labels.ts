import type { Day } from '@pouch/shared/days';
import { formatDay, formatHour, formatNumber } from '~/lib/format';

export const dayOfMonth = (day: Day) => formatNumber(Number(day.slice(8)));

export const hourLabel = (hour: number) => (hour % 6 === 0 ? formatHour(hour) : undefined);

/** Every day of a week has a label, and every seventh of a month. */
export function dayLabel(day: Day, index: number, count: number) {
  if (count <= 7) return formatDay(day, 'weekdayShort');
  return index % 7 === 0 ? dayOfMonth(day) : undefined;
}

/** Names the start of each month, or of every few months or years, so that `most` labels fit. */
export function monthLabels(days: Day[], most = 5): (string | undefined)[] {
  const months = days.map((day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1);
  const span = (months.at(-1) ?? 0) - (months[0] ?? 0);
  const every = [1, 2, 3, 6, 12, 24, 60].find((step) => span / step <= most) ?? 240;
  return days.map((day, index) => {
    const [month = 0, before] = [months[index], months[index - 1]];
    const begins =
      before === undefined
        ? day.endsWith('-01') && month % every === 0
        : Math.floor(month / every) !== Math.floor(before / every);
    if (!begins) return undefined;
    return every >= 6 && month % 12 < 6 ? day.slice(0, 4) : formatDay(day, 'monthShort');
  });
}

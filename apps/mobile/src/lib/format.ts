import { wallClockAt } from '@pouch/shared/days';
import { formatMoney, type Money } from '@pouch/shared/money';
import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag: locale }] = getLocales();
const [calendar] = getCalendars();

export const uses24HourClock = calendar.uses24hourClock ?? false;

const hourCycle = uses24HourClock ? 'h23' : 'h12';

const styles = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time: { hour: uses24HourClock ? '2-digit' : 'numeric', minute: '2-digit', hourCycle },
  hour: { hour: 'numeric', hourCycle },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof styles;
type Instant = Date | string | number;

// Making a formatter costs far more than using one, above all on Hermes.
const dateFormats = new Map<Style, Intl.DateTimeFormat>();

function formatUtc(instant: Instant, style: Style): string {
  const format =
    dateFormats.get(style) ??
    new Intl.DateTimeFormat(locale, { ...styles[style], calendar: 'gregory', timeZone: 'UTC' });
  dateFormats.set(style, format);
  return format.format(new Date(instant));
}

/** A calendar day such as `2026-12-28`, as "Mon 28 Dec" by default. */
export function formatDay(day: string, style: Exclude<Style, 'time' | 'hour'> = 'medium'): string {
  return formatUtc(`${day}T12:00:00Z`, style);
}

export function formatDayRange(from: string, to: string): string {
  return `${formatDay(from, 'short')} – ${formatDay(to, 'short')}`;
}

/** "14:12" or "2:12 PM", as a clock in that zone showed it. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatUtc(wallClockAt(new Date(instant).getTime(), timeZone), 'time');
}

/** A clock reading such as `14:12`, in the user's own notation. */
export function formatClock(reading: string): string {
  return formatUtc(`2001-01-01T${reading}:00Z`, 'time');
}

/** "13:00" or "1 PM". */
export function formatHour(hour: number): string {
  return formatUtc(Date.UTC(2001, 0, 1, hour), uses24HourClock ? 'time' : 'hour');
}

/** "1 h 24 min": whole minutes, in the two largest units. */
export function formatDuration(milliseconds: number): string {
  const minutes = Math.max(0, Math.floor(milliseconds / 60_000));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return hours % 24 ? `${days} d ${hours % 24} h` : `${days} d`;
  if (hours > 0) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  return `${minutes} min`;
}

const oneDecimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
const twoDecimals = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return oneDecimal.format(value);
}

export function formatMg(milligrams: number): string {
  return `${twoDecimals.format(milligrams)} mg`;
}

export function formatPrice(price: Money): string {
  return formatMoney(price, locale);
}

/** Totals in several currencies stand side by side. No total means that nothing had a price. */
export function formatSpend(totals: readonly Money[]): string {
  return totals.length > 0 ? totals.map(formatPrice).join(' · ') : 'price not set';
}

/** "1 pouch", "2 pouches". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

export function formatPouches(count: number): string {
  return formatCount(count, 'pouch', 'pouches');
}

import { z } from 'zod';

const DECIMALS = 6;

/** Money is a decimal string when stored or sent, and whole millionths in arithmetic. */
export function toMicros(amount: string): bigint {
  const [whole = '0', fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(DECIMALS, '0'));
}

export function fromMicros(micros: bigint): string {
  const digits = micros.toString().padStart(DECIMALS + 1, '0');
  return `${digits.slice(0, -DECIMALS)}.${digits.slice(-DECIMALS)}`;
}

const divideRounded = (value: bigint, divisor: bigint) => (value + divisor / 2n) / divisor;

export const unitCostOf = (pricePerCan: string, pouchesPerCan: number) =>
  fromMicros(divideRounded(toMicros(pricePerCan), BigInt(pouchesPerCan)));

export interface Money {
  amount: string;
  currency: string;
}

/** One total for each currency, in the order of their codes. Currencies are never added together. */
export function totalsByCurrency(amounts: Iterable<Money>): Money[] {
  const totals = new Map<string, bigint>();
  for (const { amount, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0n) + toMicros(amount));
  }
  return [...totals]
    .map(([currency, micros]) => ({ currency, amount: fromMicros(micros) }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

const formatters = new Map<string, { format: Intl.NumberFormat; digits: number }>();

function formatterFor(currency: string, locale = 'en') {
  const key = `${locale} ${currency}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
    formatter = { format, digits: format.resolvedOptions().maximumFractionDigits ?? 2 };
    formatters.set(key, formatter);
  }
  return formatter;
}

export const currencyDigits = (currency: string) => formatterFor(currency).digits;

/** Rounds in integers first, so the number that Intl receives is already the one to show. */
export function formatMoney({ amount, currency }: Money, locale: string): string {
  const { format, digits } = formatterFor(currency, locale);
  const step = 10n ** BigInt(DECIMALS - digits);
  return format.format(Number(fromMicros(divideRounded(toMicros(amount), step) * step)));
}

export const amountSchema = z
  .string()
  .trim()
  .regex(/^\d{1,7}(\.\d{1,6})?$/, {
    abort: true,
    error: 'Use a decimal below 10,000,000 with at most 6 decimals, such as "0.30".',
  })
  .overwrite((amount) => fromMicros(toMicros(amount)));

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code such as USD.');

import { z } from 'zod';
import { amountSchema, currencyDigits } from '../money';
import { currencySymbol } from '../profile/choices';
import { readNumber, typed } from '../typed-number';
import { canSizeSchema, strengthSchema } from './schemas';

type Reading = { amount: string } | { problem: string };

const NOT_A_PRICE = { problem: 'Enter the price as a number, such as 6.00 or 6,00.' };
const THOUSANDS = /^[1-9]\d{0,2}([ '’.,])\d{3}(\1\d{3})*$/;

/** "$", "US$", "usd" and "kr." name a currency; the letters before a symbol are from its code. */
function namesCurrency(mark: string, currency: string): boolean {
  const [code, symbol] = [currency.toLowerCase(), currencySymbol(currency).toLowerCase()];
  const bare = mark.toLowerCase().replace(/\.$/, '');
  if (bare === '' || bare === code) return true;
  return bare.endsWith(symbol) && code.startsWith(bare.slice(0, -symbol.length));
}

function readDigits(digits: string, currency: string): Reading {
  const decimals = currencyDigits(currency);
  const [, before = digits, after = ''] = /^(.*)[.,:](\d*)$/.exec(digits) ?? [];
  // "1,299" is the one shape that reads both ways, unless the currency's own decimals settle it.
  const readsBothWays = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  if (readsBothWays && decimals === 2) {
    return {
      problem: `${digits} could be thousands or decimals. Type ${before}${after}, or use 2 decimals.`,
    };
  }
  const onlyThousands = THOUSANDS.test(digits) && !(readsBothWays && decimals === 3);
  const [whole, fraction] = onlyThousands ? [digits, ''] : [before, after];
  const separator = digits[whole.length];
  const grouped = THOUSANDS.test(whole) && !(separator && whole.includes(separator));
  if (!grouped && !/^\d*$/.test(whole)) return NOT_A_PRICE;
  const units = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (units.length > 7) return { problem: 'A price must be below 10,000,000.' };
  if (fraction.length > 6) return { problem: 'A price can have at most 6 decimals.' };
  return { amount: `${units}.${fraction || '0'}` };
}

function readPrice(text: string, currency: string): Reading {
  // Nordic shelves write a whole price as "49:-" or "49,-".
  const tidy = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[:,.][-–]/, '');
  if (tidy === '') return { problem: 'Enter the price of one can.' };
  if (/^\D*[-−]/.test(tidy)) return { problem: 'A price cannot be negative.' };
  const parts = /^([^\d.,]+\.(?=\D)|[a-z]+\.|[^\d.,]*) ?([.,]?\d[\d '’.,:]*)(\D*)$/i.exec(tidy);
  if (!parts) return NOT_A_PRICE;
  const [prefix = '', digits = '', suffix = ''] = parts.slice(1).map((part) => part.trim());
  const foreign = [prefix, suffix].find((mark) => !namesCurrency(mark, currency));
  return foreign === undefined
    ? readDigits(digits, currency)
    : { problem: `“${foreign}” is not ${currency}. Change the currency, or type only the number.` };
}

/** A price as people type it: `6`, `6,00`, `$6.00`, `49 kr` or `1 299,50`. */
export const typedPriceSchema = (currency: string) =>
  z.object({
    pricePerCan: z
      .string()
      .transform((text, check) => {
        const reading = readPrice(text, currency);
        if ('amount' in reading) return reading.amount;
        check.addIssue(reading.problem);
        return z.NEVER;
      })
      .pipe(amountSchema),
    pouchesPerCan: typed(canSizeSchema),
  });

/** A stored price as a field shows it: `6.000000` is `6.00`, and `1.299000` stays unambiguous. */
export function priceText(amount: string, currency: string): string {
  const [whole = '', fraction = ''] = amount.split('.');
  const decimals = currencyDigits(currency);
  const shortest = fraction.replace(/0+$/, '').padEnd(decimals, '0');
  const shown = shortest.length === 3 && decimals !== 3 ? `${shortest}0` : shortest;
  return shown ? `${whole}.${shown}` : whole;
}

/** A strength as people type it: `6`, `4,5` or `6 mg`. */
export const typedStrengthSchema = z
  .string()
  .refine(
    (text) => !/(\/|per)\s*g/i.test(text),
    'That is mg per gram. Multiply it by the weight of one pouch in grams to get mg per pouch.',
  )
  .transform((text) => readNumber(text.replace(/mg(\s*(\/|per)\s*pouch)?\s*$/i, '')))
  .pipe(strengthSchema);

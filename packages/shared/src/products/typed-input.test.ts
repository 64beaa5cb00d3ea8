import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, fromMicros, totalsByCurrency, unitCostOf } from '../money';
import { priceText, typedPriceSchema, typedStrengthSchema } from './typed-input';

const parse = (pricePerCan, currency = 'USD', pouchesPerCan = '20') =>
  typedPriceSchema(currency).safeParse({ pricePerCan, pouchesPerCan });
const messages = ({ error }) => error.issues.map(({ message }) => message);

describe('a typed price', () => {
  test.each([
    ['6', 'USD', 6],
    [' 6.00 ', 'USD', 6],
    ['6,00', 'USD', 6],
    ['6.', 'USD', 6],
    ['.5', 'USD', 0.5],
    ['$.5', 'USD', 0.5],
    ['0', 'USD', 0],
    ['0.299', 'USD', 0.299],
    ['$6.00', 'USD', 6],
    ['US$ 6', 'USD', 6],
    ['6 usd', 'USD', 6],
    ['1,299.50', 'USD', 1299.5],
    ['4,5€', 'EUR', 4.5],
    ['1.299,50', 'EUR', 1299.5],
    ['49 kr', 'SEK', 49],
    ['49:-', 'SEK', 49],
    ['49:90', 'SEK', 49.9],
    ['kr 49,-', 'NOK', 49],
    ['kr.49', 'DKK', 49],
    ['49 kr.', 'DKK', 49],
    ['1 299,50', 'SEK', 1299.5],
    ['1\u00a0299', 'SEK', 1299],
    ["Fr. 1'299.50", 'CHF', 1299.5],
    ['¥1,299', 'JPY', 1299],
    ['1.200.000', 'COP', 1200000],
    ['1.250', 'KWD', 1.25],
  ])('%j in %s is %d', (text, currency, amount) => {
    expect(parse(text, currency).data.pricePerCan).toBe(amount.toFixed(6));
  });

  test.each([
    ['', 'Enter the price of one can'],
    ['1,299', '1,299 could be thousands or decimals'],
    ['-6', 'negative'],
    ['$-6', 'negative'],
    ['49 kr', '“kr” is not USD'],
    ['C$6', '“C$” is not USD'],
    ['50c', '“c” is not USD'],
    ['six', 'as a number'],
    ['6 50', 'as a number'],
    ['1,2,3', 'as a number'],
    ['1,299,50', 'as a number'],
    ['5-6', 'as a number'],
    ['1e3', 'as a number'],
    ['10000000', 'below 10,000,000'],
    ['0.1234567', 'at most 6 decimals'],
  ])('%j is refused with its cause', (text, cause) => {
    expect(messages(parse(text))).toEqual([expect.stringContaining(cause)]);
  });

  test.each(['51', '0', '2.5', '', 'many'])('a can of %j is refused', (size) => {
    expect(messages(parse('6', 'USD', size))[0]).toBe(
      'Pouches per can must be a whole number from 1 to 50.',
    );
  });

  test('a stored price, shown in its field, reads back unchanged', () => {
    const amounts = fc
      .tuple(fc.bigInt(0n, 9_999_999n), fc.constantFrom(1n, 1000n, 10_000n, 1_000_000n))
      .map(([digits, scale]) => fromMicros(digits * scale));
    const roundTrip = fc.property(amounts, fc.constantFrom('USD', 'JPY', 'KWD'), (amount, code) => {
      expect(parse(priceText(amount, code), code).data.pricePerCan).toBe(amount);
    });
    fc.assert(roundTrip, { seed: 1, numRuns: 500, examples: [['1.299000', 'USD']] });
  });
});

describe('spend from typed prices', () => {
  function spend(...pouches) {
    const costs = pouches.map(([text, canSize, currency = 'USD']) => {
      const { pricePerCan, pouchesPerCan } = parse(text, currency, canSize).data;
      return { amount: unitCostOf(pricePerCan, pouchesPerCan), currency };
    });
    return totalsByCurrency(costs).map((total) => formatMoney(total, 'en-US'));
  }

  test('one at 6.00 per 20 and one at 8.00 per 20 is 0.70', () => {
    expect(spend(['6.00', '20'], ['8.00', '20'])).toEqual(['$0.70']);
  });

  test('15 pouches at 5.29 per 15 is 5.29', () => {
    expect(spend(...Array(15).fill(['5.29', '15']))).toEqual(['$5.29']);
  });

  test('a price edited from 4,5 to 4,6 is 4.60', () => {
    expect(priceText(parse('4,5').data.pricePerCan, 'USD')).toBe('4.50');
    expect(spend(['4,6', '1'])).toEqual(['$4.60']);
  });

  test('50 SEK is still 50 SEK beside dollars', () => {
    expect(spend(['50 kr', '1', 'SEK'], ['$6', '1'])).toEqual(['SEK\u00a050.00', '$6.00']);
  });
});

describe('a typed strength', () => {
  test.each([
    ['0', 0],
    ['4,5', 4.5],
    [' 6 MG ', 6],
    ['9.4mg/pouch', 9.4],
  ])('%j is %d', (text, mg) => {
    expect(typedStrengthSchema.parse(text)).toBe(mg);
  });

  test.each([
    ['16 mg/g', 'mg per gram'],
    ['', 'as a number'],
    ['strong', 'as a number'],
    ['-3', 'negative'],
    ['201', 'at most 200'],
  ])('%j is refused with its cause', (text, cause) => {
    expect(messages(typedStrengthSchema.safeParse(text))).toEqual([expect.stringContaining(cause)]);
  });
});

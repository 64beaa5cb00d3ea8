import { expect, test } from 'vitest';
import { formatMoney, totalsByCurrency, unitCostOf } from './money';

test('a unit cost keeps six decimals', () => {
  expect([unitCostOf('6.00', 20), unitCostOf('5.29', 15)]).toEqual(['0.300000', '0.352667']);
});

test.each([
  ['1.005', 'USD', '$1.01'],
  ['0.004999', 'USD', '$0.00'],
  ['99.5', 'JPY', '¥100'],
  ['1.2345', 'KWD', 'KWD\u00a01.235'],
])("%s %s is rounded to its currency's digits", (amount, currency, shown) => {
  expect(formatMoney({ amount, currency }, 'en-US')).toBe(shown);
});

test('totals are exact, and currencies stay apart', () => {
  const amounts = [
    ['0.1', 'USD'],
    ['50', 'SEK'],
    ['0.2', 'USD'],
  ];
  expect(totalsByCurrency(amounts.map(([amount, currency]) => ({ amount, currency })))).toEqual([
    { amount: '50.000000', currency: 'SEK' },
    { amount: '0.300000', currency: 'USD' },
  ]);
});

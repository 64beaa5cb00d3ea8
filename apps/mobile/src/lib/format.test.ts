import { formatDay, formatDuration, formatHour, formatSpend, formatTime } from './format';

test("a time is shown in its own zone, and a day in nobody's", () => {
  expect(formatTime('2026-09-16T00:00:00Z', 'America/Chicago')).toBe('19:00');
  expect(formatTime('2026-09-16T00:00:00Z', 'Europe/Stockholm')).toBe('02:00');
  expect(formatHour(0)).toBe('00:00');
  expect(formatDay('2026-12-28')).toBe('Mon 28 Dec');
});

test.each([
  [-5, '0 min'],
  [59.9, '59 min'],
  [60, '1 h'],
  [84, '1 h 24 min'],
  [24 * 60 + 59, '1 d'],
  [51 * 60, '2 d 3 h'],
])('%d minutes read as %s', (minutes, text) => {
  expect(formatDuration(minutes * 60_000)).toBe(text);
});

test('currencies stand side by side, and no price is not zero', () => {
  const totals = [
    { amount: '0.300000', currency: 'GBP' },
    { amount: '5.290005', currency: 'EUR' },
  ];
  expect(formatSpend(totals)).toBe('£0.30 · €5.29');
  expect(formatSpend([])).toBe('price not set');
});

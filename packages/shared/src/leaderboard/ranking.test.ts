import { expect, test } from 'vitest';
import { rankContestants } from './ranking';

const TODAY = '2026-09-16';

const goalOf = (target, startDate = '2026-01-01') => [
  { endedOn: null, plans: [{ startDate, target, stepDown: null, stepEveryDays: null }] },
];

function person(handle, count, limit, { use, ...fields } = {}) {
  const goals = limit === null ? [] : goalOf(limit);
  return {
    handle,
    displayName: handle,
    isYou: false,
    shares: true,
    ...fields,
    use: { today: TODAY, lastSyncedOn: TODAY, counts: { [TODAY]: count }, goals, ...use },
  };
}

const brief = (rows) => rows.map((row) => [row.handle, row.rank, row.figures?.percentUnder]);

test('percent under the limit decides, then the count; then those without a goal or data', () => {
  const { daily } = rankContestants([
    person('silent', 0, 10, { use: { lastSyncedOn: '2026-09-15' } }),
    person('goalless_many', 9, null),
    person('goalless_few', 0, null),
    person('over_zero', 1, 0),
    person('far_over', 30, 10),
    person('half_of_20', 10, 20),
    person('half_of_4', 2, 4),
    person('zero_of_zero', 0, 0),
  ]);
  expect(brief(daily)).toEqual([
    ['zero_of_zero', 1, 100],
    ['half_of_4', 2, 50],
    ['half_of_20', 3, 50],
    ['far_over', 4, -200],
    ['over_zero', 5, null],
    ['goalless_few', 6, null],
    ['goalless_many', 7, null],
    ['silent', null, undefined],
  ]);
});

test('a week sums only the days that have a goal and began before the last sync', () => {
  const counts = { '2026-09-09': 50, '2026-09-10': 40, '2026-09-13': 12, '2026-09-14': 3 };
  const use = { counts, goals: goalOf(10, '2026-09-13'), lastSyncedOn: '2026-09-14' };
  const { weekly } = rankContestants([person('ada', 0, 0, { use })]);
  expect(weekly[0].figures).toEqual({ count: 55, hasGoal: true, percentUnder: 25 });
});

test('one pouch over a large limit is never shown as exactly at it', () => {
  expect(brief(rankContestants([person('ada', 7 * 50 + 1, 50)]).weekly)).toEqual([['ada', 1, -1]]);
});

test('equal results share a rank, unless that would give hidden figures away', () => {
  const { daily } = rankContestants([
    person('cy', 5, 10, { shares: false }),
    person('bo', 5, 10, { shares: false, isYou: true }),
    person('ada', 5, 10),
  ]);
  expect(brief(daily)).toEqual([
    ['ada', 1, 50],
    ['bo', 1, 50],
    ['cy', 3, undefined],
  ]);
});

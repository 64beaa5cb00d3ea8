import { describe, expect, test } from 'vitest';
import { addDays, weekdayOf } from '../days';
import { findInsights } from './insights';

const TODAY = '2026-09-16';
const lastDays = (length) => Array.from({ length }, (_, index) => addDays(TODAY, index - length));
const DAYS = lastDays(28);

/** A linear congruential generator: the same histories on every run. */
function randomFrom(seed) {
  return () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

function poisson(random, rate) {
  let count = 0;
  for (let left = random(); left > Math.exp(-rate); left *= random()) count += 1;
  return count;
}

const dayOf = (day, count, mg = 6) => ({ day, count, measured: count, nicotineMg: count * mg });

/** Pouches fall at random between 07:00 and 23:00, at the day's own rate. */
function drawUsage(random, { rate = () => 15, peakHour, mg = () => 6, length = 28 }) {
  const weights = Array.from({ length: 16 }, (_, index) => (index + 7 === peakHour ? 3 : 1));
  const whole = weights.reduce((total, weight) => total + weight);
  const hours = weights.map((_, index) => ({ hour: index + 7, count: 0 }));
  const days = lastDays(length).map((day, index) => {
    const dayRate = rate(index, random);
    const drawn = dayOf(day, 0);
    weights.forEach((weight, slot) => {
      for (let left = poisson(random, (dayRate * weight) / whole); left > 0; left -= 1) {
        hours[slot].count += 1;
        drawn.count = drawn.measured += 1;
        drawn.nicotineMg += mg(index, random);
      }
    });
    return drawn;
  });
  return { today: TODAY, days: days.slice(-28), earlier: days.slice(0, -28), hours };
}

/** The share of 1,000 histories with a card whose title matches. */
function shareTitled(title, habit) {
  const random = randomFrom(2026);
  const histories = Array.from({ length: 1000 }, () => drawUsage(random, habit));
  const found = histories.filter((usage) =>
    findInsights(usage, []).some((card) => title.test(card.title)),
  );
  return found.length / histories.length;
}

const fall = (index) => (index < 14 ? 15 : 10.5);
const weekend = (index) => (weekdayOf(DAYS[index]) % 6 === 0 ? 1.35 : 0.86);
const ANY_TREND = /^(Down|Up|More|Fewer)/;

describe('on 1,000 seeded histories at about 15 a day, of 28 days unless they say more', () => {
  const atLeast = (least) => (share) => share >= least;
  const atMost = (most) => (share) => share <= most;

  test.for([
    ['a 30% fall is found', /^Down/, { rate: fall }, atLeast(0.8)],
    [
      'a 30% fall is found despite heavy weekends',
      /^Down/,
      { rate: (index) => fall(index) * weekend(index) },
      atLeast(0.8),
    ],
    [
      'a slow slide of 30% is found sometimes',
      /^Down/,
      { rate: (index) => 15 - (4.5 * index) / 27 },
      atLeast(0.25),
    ],
    [
      'one fewer every two weeks is found after 12 weeks',
      /^Down/,
      { length: 84, rate: (index) => 18 - Math.floor(index / 14) },
      atLeast(0.75),
    ],
    ['flat use is rarely a trend', ANY_TREND, {}, atMost(0.05)],
    ['nor are 12 flat weeks', ANY_TREND, { length: 84 }, atMost(0.05)],
    ['nor are heavy weekends', ANY_TREND, { rate: (index) => 15 * weekend(index) }, atMost(0.05)],
    ['nor are erratic days', ANY_TREND, { rate: (_, random) => 7 + 16 * random() }, atMost(0.05)],
    [
      'nor is a mix of strengths',
      ANY_TREND,
      { mg: (_, random) => (random() < 0.5 ? 3 : 9) },
      atMost(0.05),
    ],
    ['an hour with thrice the use is found', /^Busiest at 13:00/, { peakHour: 13 }, atLeast(0.99)],
    ['an even day rarely has a peak', /^Busiest/, {}, atMost(0.05)],
    [
      'fewer pouches of twice the strength are noticed',
      /nicotine|stronger/,
      { rate: fall, mg: (index) => (index < 14 ? 6 : 12) },
      atLeast(0.95),
    ],
  ])('%s', ([name, title, habit, isAcceptable]) => {
    const share = shareTitled(title, habit);
    console.info(`${name}: ${(share * 100).toFixed(1)}%`);
    expect(share).toSatisfy(isAcceptable);
  });
});

const HOURS = [
  { hour: 9, count: 20 },
  { hour: 13, count: 60 },
];
const usageOf = (counts, mg = () => 6) => ({
  today: TODAY,
  days: DAYS.slice(-counts.length).map((day, index) => dayOf(day, counts[index], mg(index))),
  earlier: [],
  hours: counts.some(Boolean) ? HOURS : [],
});
const repeat = (count, times) => Array(times).fill(count);
const cards = (kind, usage, goals = []) =>
  findInsights(usage, goals)
    .filter((card) => card.kind === kind)
    .map(({ title, text }) => `${title}. ${text}`);
const goalFrom = (daysAgo, target, { reached = [], endedOn = null, ...steps } = {}) => ({
  endedOn,
  plans: [{ startDate: addDays(TODAY, -daysAgo), target, ...steps }],
  milestones: reached.map((kind) => ({ kind })),
});

describe('the trend', () => {
  const fewer = [...repeat(15, 14), ...repeat(12, 14)];

  test('states its figures, and no nicotine card when that falls too', () => {
    expect(cards('trend', usageOf(fewer))).toEqual([
      'Down 20%. You logged 12 pouches a day in the last 14 days, and 15 in the 14 before. The change is bigger than your usual ups and downs.',
    ]);
  });

  test('looks 12 weeks back only when the last four show nothing', () => {
    const earlier = lastDays(84)
      .slice(0, 56)
      .map((day, index) => dayOf(day, index < 42 ? 16 : 12));
    const [slow] = findInsights({ ...usageOf(repeat(12, 28)), earlier }, []);
    expect(slow).toMatchObject({ title: 'Down 25%', periodStart: '2026-06-24' });
    expect(slow.text).toContain('12 pouches a day in the last 42 days, and 16 in the 42 before');
    expect(cards('trend', { ...usageOf(fewer), earlier })[0]).toContain('in the last 14 days');
  });

  test('notices nicotine rising while the count falls', () => {
    const usage = usageOf(fewer, (index) => (index < 14 ? 6 : 11));
    expect(cards('trend', usage)[1]).toBe(
      'Fewer pouches, more nicotine. Your average pouch went from 6 to 11 mg. So while your count went from 15 to 12 a day, the nicotine in those pouches went from 90 to 132 mg a day.',
    );
  });

  test('does not guess at nicotine when many strengths are unknown', () => {
    const usage = usageOf(fewer, (index) => (index < 14 ? 6 : 11));
    usage.days.slice(0, 4).forEach((day) => Object.assign(day, { measured: 0, nicotineMg: 0 }));
    expect(cards('trend', usage)).toHaveLength(1);
  });

  test.each([
    [repeat(10, 28), /^No clear trend/],
    [[...repeat(30, 14), ...repeat(29, 14)], /^No clear trend/],
    [[20, 18, 15, 12, 9, 6, 3], /^Too early for a trend\. You logged 11\.9 pouches a day over 7/],
    [repeat(0, 28), /^Nothing logged lately/],
    [[...repeat(0, 14), ...repeat(1, 14)], /^Up from none\. You logged 1 pouch a day/],
    [[...repeat(9, 14), ...repeat(0, 14)], /^Down 100%.* 14 days with nothing logged as 0/],
  ])('%j', (counts, expected) => {
    expect(cards('trend', usageOf(counts))).toEqual([expect.stringMatching(expected)]);
  });
});

test('the peak names its share and the runner-up', () => {
  expect(cards('peak_time', usageOf(repeat(10, 8)))).toEqual([
    'Busiest at 13:00. You logged 60 of your 80 pouches (75%) in the hour from 13:00. Next comes 09:00, with 20.',
  ]);
});

describe('against the goal', () => {
  const usage = usageOf([...repeat(8, 21), 12, 8, 10, 8, 8, 8, 8]);

  test.each([
    [[], /^Try setting a goal\. You logged 8\.9 pouches a day in the last 7 days/],
    [[goalFrom(20, 8, { endedOn: TODAY })], /^Try setting a goal/],
    [[goalFrom(-1, 7)], /^Get ready for your goal.*sets the limit to 7 tomorrow.*13:00/],
    [[goalFrom(20, 12)], /^Keep your routine.* 7 of the last 7 days/],
    [[goalFrom(20, 8)], /^Plan for the harder days.* 5 of the last 7 days.* by 3 on average/],
    [[goalFrom(20, 5)], /^Make the goal fit.* 0 of the last 7 days/],
    [[goalFrom(4, 9, { stepDown: 1, stepEveryDays: 7 })], /4 of the last 4 days.*to 8 in 3 days/],
  ])('suggestion %#', (goals, expected) => {
    expect(cards('suggestion', usage, goals)).toEqual([expect.stringMatching(expected)]);
  });

  test.each([
    [
      goalFrom(20, 8, { reached: ['first_day_met', 'streak_3'] }),
      /^Reached: 3 days.* was 4 days\. Next milestone: 7 days/,
    ],
    [goalFrom(10, 12), /was 10 days/],
    [goalFrom(90, 12), /was at least 28 days/],
    [goalFrom(20, 5), /^No milestone yet\. Your next day within your limit starts a run/],
  ])('milestone %#', (goal, expected) => {
    expect(cards('milestone', usage, [goal])).toEqual([expect.stringMatching(expected)]);
  });
});

test('no card doses, diagnoses, scolds or shows a broken number', () => {
  const random = randomFrom(7);
  const unfit =
    /NaN|Infinity|undefined|\b(dos|should|must|fail|safe|health|addict|withdraw|switch)/i;
  for (let round = 0; round < 300; round += 1) {
    const [early, late] = [random() ** 3 * 30, random() ** 3 * 30];
    const [weak, strong] = [Math.floor(random() * 4), random() * 20];
    const usage = drawUsage(random, {
      rate: (index) => (index < 14 ? early : late),
      mg: (index) => (index < 14 ? weak : strong),
    });
    usage.days.splice(0, random() < 0.5 ? 0 : Math.floor(random() * 29));
    usage.hours = usage.hours.filter(({ count }) => count > 0);
    const goals = [goalFrom(Math.floor(random() * 40) - 5, Math.floor(random() * 15))];
    for (const { title, text } of findInsights(usage, goals.slice(round % 2))) {
      expect(`${title} ${text}`).not.toMatch(unfit);
    }
  }
});

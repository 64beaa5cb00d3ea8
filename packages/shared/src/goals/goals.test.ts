import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, eachDay, localDay } from '../days';
import { editPlans, limitChanges, limitOn, zeroDate } from './limit';
import { firstLowering, reviewDays } from './milestones';
import { missedDays, progressAfter } from './progress';
import { offeredPlan } from './typed-plan';

const TODAY = '2026-09-15';
const day = (offset) => addDays(TODAY, offset);
const plan = (from, target, stepDown = null, stepEveryDays = null) => ({
  startDate: day(from),
  target,
  stepDown,
  stepEveryDays,
});
const limit = (plans, on) => limitOn([{ plans, endedOn: null }], on);
const counts = (...pairs) => pairs.map(([offset, count]) => ({ day: day(offset), count }));

function goalProgress(plans, logged, today) {
  const missed = missedDays(limitChanges(plans), logged).filter((on) => on <= today);
  return progressAfter(plans, { count: missed.length, last: missed.at(-1) ?? null }, today);
}

describe('limits', () => {
  test('10 less 1 every 7 days, started 14 days ago, is 8 today and 0 after 70 days', () => {
    const plans = [plan(-14, 10, 1, 7)];
    expect([-15, -14, -1, 0, 500].map((at) => limit(plans, day(at)))).toEqual([null, 10, 9, 8, 0]);
    expect(zeroDate(plans)).toBe(day(56));
  });

  test('a step comes at local midnight, also after the clocks went forward', () => {
    const today = localDay(Date.parse('2026-04-05T00:30+02:00'), 'Europe/Stockholm');
    expect(limit([{ ...plan(0, 10, 1, 7), startDate: '2026-03-22' }], today)).toBe(8);
  });

  test('an uneven step stops at 0, and a level limit never gets there', () => {
    expect(zeroDate([plan(0, 10, 4, 2)])).toBe(day(6));
    expect(zeroDate([plan(-9, 0), plan(0, 10)])).toBeUndefined();
  });

  test('an edit moves a start that has not come yet', () => {
    expect(editPlans([plan(3, 10)], plan(9, 10), TODAY)).toEqual([plan(9, 10)]);
  });

  test("the form offers today and today's limit, or the start that is still to come", () => {
    const offer = (...plans) => offeredPlan({ plans, endedOn: null }, TODAY);
    expect(offer(plan(-14, 10, 1, 7), plan(3, 2))).toEqual({
      target: '8',
      startDate: TODAY,
      stepping: true,
      stepDown: '1',
      stepEveryDays: '7',
    });
    expect(offer(plan(3, 2))).toMatchObject({ target: '2', startDate: day(3), stepping: false });
  });

  test('raising a limit is not lowering it', () => {
    expect(firstLowering([plan(-9, 5), plan(-5, 8)])).toBeUndefined();
    expect(firstLowering([plan(-9, 5), plan(-5, 8, 1, 2)])).toBe(day(-3));
  });
});

describe('progress', () => {
  test('12 of 12 yesterday is still met when the limit is edited to 10 today', () => {
    const plans = editPlans([plan(-1, 12)], plan(0, 10), TODAY);
    expect(goalProgress(plans, counts([-1, 12]), TODAY)).toMatchObject({ streak: 2, metDays: 1 });
  });

  test('9 today with a limit of 8 makes the streak 0, and leaves finished days alone', () => {
    const progress = (count) => goalProgress([plan(-3, 8)], counts([0, count]), TODAY);
    expect(progress(8).streak).toBe(4);
    expect(progress(9)).toEqual({ streak: 0, finishedDays: 3, metDays: 3, percentMet: 100 });
  });

  test('there is no percent on the first day, and no progress before it', () => {
    expect(goalProgress([plan(0, 8)], [], TODAY)).toMatchObject({ streak: 1, percentMet: null });
    expect(goalProgress([plan(1, 8)], [], TODAY)).toBeNull();
  });

  test('one missed day in years is not 100%', () => {
    expect(goalProgress([plan(-999, 1)], counts([-5, 2]), TODAY).percentMet).toBe(99);
  });

  test('progress and milestones agree with judging every day in turn', () => {
    const small = (min, max) => fc.integer({ min, max });
    const edits = fc.array(fc.tuple(small(-40, 0), small(0, 6), small(0, 2), small(1, 9)), {
      minLength: 1,
    });
    const usage = fc.array(fc.constantFrom(0, 0, 0, 1, 3, 7), { minLength: 45, maxLength: 45 });
    const agrees = fc.property(edits, usage, (written, used) => {
      const plans = written.reduce((kept, edit) => editPlans(kept, plan(...edit), TODAY), []);
      const logged = counts(...used.map((count, at) => [at - 43, count])).filter((d) => d.count);
      const range = { from: plans[0].startDate, to: TODAY };
      const days = eachDay(range);
      const countOn = (on) => logged.find((total) => total.day === on)?.count ?? 0;
      const marks = days.map((on) => (countOn(on) <= limit(plans, on) ? 'y' : 'n')).join('');
      expect(goalProgress(plans, logged, TODAY)).toMatchObject({
        streak: /y*$/.exec(marks)[0].length,
        metDays: marks.slice(0, -1).replaceAll('n', '').length,
      });
      const { reached, achieved } = reviewDays(plans, logged, range);
      expect(reached.get('streak_3')).toBe(
        marks.includes('yyy') ? days[marks.indexOf('yyy') + 2] : undefined,
      );
      expect(achieved).toBe(days.some((on, at) => marks[at] === 'y' && limit(plans, on) === 0));
    });
    fc.assert(agrees, { seed: 1, numRuns: 150 });
  });
});

import { startTestServer } from '@pouch/server/testing/test-server';
import { addDays, ALL_DAYS, timeOn } from '@pouch/shared/days';
import { editPlans, limitOn } from '@pouch/shared/goals/limit';
import { progressAfter } from '@pouch/shared/goals/progress';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';
import { readGoalProgress } from './read-progress';

const TODAY = '2026-09-15';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.setTime(timeOn(TODAY, 'UTC', 20));
});
afterAll(() => server.close());

test("the phone's database and the shared rule judge every day alike", async () => {
  const user = await server.signUp();
  const usage = fc.sample(fc.integer({ min: 0, max: 12 }), { seed: 1, numRuns: 40 });
  const at = (daysAgo) => ({ loggedAt: timeOn(addDays(TODAY, -daysAgo), 'UTC', 12) });
  await user.addEntries(usage.flatMap((count, daysAgo) => Array(count).fill(at(daysAgo))));
  const { history } = (await openTestPhone(server, user)).account;
  const counts = await history.dayTotals(ALL_DAYS);
  expect(counts.length).toBeGreaterThan(30);

  const day = (min, max) => fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));
  const plan = fc.record({
    startDate: day(-45, 2),
    target: fc.integer({ min: 0, max: 12 }),
    stepDown: fc.option(fc.integer({ min: 1, max: 3 })),
    stepEveryDays: fc.integer({ min: 1, max: 9 }),
  });
  const edits = fc.array(plan, { minLength: 1 });
  const agrees = fc.asyncProperty(edits, day(-5, 1), async (written, today) => {
    const plans = written.reduce((kept, edit) => editPlans(kept, edit, today), []);
    const missed = counts.filter(
      ({ day, count }) =>
        day <= today && count > (limitOn([{ plans, endedOn: null }], day) ?? Infinity),
    );
    const misses = { count: missed.length, last: missed.at(-1)?.day ?? null };
    expect(await readGoalProgress(history, plans, today)).toEqual(
      progressAfter(plans, misses, today),
    );
  });
  await fc.assert(agrees, { seed: 1, numRuns: 200 });
});

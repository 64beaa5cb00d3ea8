import { addDays, timeOn } from '@pouch/shared/days';
import { limitOn } from '@pouch/shared/goals/limit';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing/test-server';

const ZONE = 'America/Chicago';
const TODAY = '2026-09-15';
const day = (offset) => addDays(TODAY, offset);

let server, user;
const goTo = (offset) => server.setTime(timeOn(day(offset), ZONE, 20));
const plan = (from, target, steps) => ({ startDate: day(from), target, ...steps });
const start = async (...args) => (await user.call('POST', '/goals', plan(...args))).body.goals;
const edit = async ({ id }, ...args) =>
  (await user.call('PUT', `/goals/${id}`, plan(...args))).body.goals;
const read = async () => (await user.call('GET', '/me')).body.goals.at(-1);
const earned = async () => (await read()).milestones.map(({ kind }) => kind);
const sync = () => user.call('GET', '/log-entries/changes');
const log = (offset, count) =>
  user.addEntries(Array(count).fill({ loggedAt: timeOn(day(offset), ZONE, 12) }));
const limits = (goals, ...offsets) => offsets.map((offset) => limitOn(goals, day(offset)));

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  goTo(0);
  user = await server.signUp({ timezone: ZONE });
});

describe('writing goals', () => {
  test('an edit leaves earlier days their limit, and friends hear of it', async () => {
    const [goal] = await start(-5, 12);
    const heard = vi.fn();
    server.context.events.once('progress-changed', heard);
    expect(limits(await edit(goal, 0, 10), -6, -1, 0)).toEqual([null, 12, 10]);
    expect(heard).toHaveBeenCalledWith(user.id);
  });

  test("a goal ends on the user's own today, and past days keep their limit", async () => {
    const [{ id }] = await start(-5, 12);
    const { goals } = (await user.call('DELETE', `/goals/${id}`)).body;
    expect(goals).toMatchObject([{ status: 'ended', endedOn: TODAY }]);
    expect(limits(goals, -1, 0)).toEqual([12, null]);
    expect((await user.call('PUT', `/goals/${id}`, plan(0, 3))).status).toBe(404);
  });

  test('a new goal replaces the running one, and those left without a day are dropped', async () => {
    await start(-5, 12);
    await start(0, 11);
    const goals = await start(-2, 9);
    expect(goals.map(({ status }) => status)).toEqual(['ended', 'active']);
    expect(limits(goals, -3, -2, 0)).toEqual([12, 9, 9]);
  });

  test('goals started at once leave one running', async () => {
    await Promise.all([start(-3, 5), start(-2, 6), start(-1, 7)]);
    const { goals } = (await user.call('GET', '/me')).body;
    expect(goals.filter(({ endedOn }) => endedOn === null)).toHaveLength(1);
  });

  test("another user's goal is out of reach", async () => {
    const [{ id }] = await start(0, 5);
    const other = await server.signUp();
    expect((await other.call('PUT', `/goals/${id}`, plan(0, 50))).status).toBe(404);
    expect((await other.call('DELETE', `/goals/${id}`)).status).toBe(404);
    expect(await read()).toMatchObject({ status: 'active', plans: [{ target: 5 }] });
  });

  test.each([
    [{ target: -1 }, 'target', 'from 0 to 100'],
    [{ target: 2.5 }, 'target', 'whole number'],
    [{ stepDown: 1, stepEveryDays: 0 }, 'stepEveryDays', 'from 1 to 365'],
    [{ stepDown: 1 }, 'stepEveryDays', 'needs both'],
    [{ startDate: '2026-02-30' }, 'startDate', 'Use a date'],
    [{ startDate: '2027-09-16' }, 'startDate', '1 year ahead'],
  ])('%j is refused', async (fields, field, cause) => {
    expect(await user.call('POST', '/goals', plan(0, 10, fields))).toMatchObject({
      status: 400,
      body: { field, message: expect.stringContaining(cause) },
    });
  });
});

describe('milestones', () => {
  test('a day counts only once it has ended and a sync has followed', async () => {
    await start(0, 2);
    await sync();
    goTo(3);
    expect(await earned()).toEqual([]);
    await log(0, 3);
    await sync();
    expect((await read()).milestones).toEqual([
      { kind: 'first_day_met', reachedAt: '2026-09-17T04:59:59.999Z' },
    ]);
  });

  test('they are kept when a late entry spoils their day, and through an edit', async () => {
    const [goal] = await start(-3, 2);
    await sync();
    const { milestones } = await read();
    expect(milestones).toHaveLength(2);
    await log(-3, 3);
    await edit(goal, 0, 4);
    expect((await read()).milestones).toEqual(milestones);
  });

  test('an edit that reaches far back has its days reviewed again', async () => {
    for (let offset = -100; offset < 0; offset += 1) await log(offset, offset < -90 ? 2 : 5);
    await sync();
    const [goal] = await start(-100, 1);
    expect(await earned()).toEqual([]);
    await edit(goal, -100, 2);
    expect(await earned()).toEqual(['first_day_met', 'streak_3', 'streak_7']);
  });

  test('a streak is found across many reviews', async () => {
    await start(0, 2);
    await log(0, 3);
    for (const offset of [10, 20, 30]) {
      goTo(offset);
      await sync();
      expect(await earned()).not.toContain('streak_30');
    }
    goTo(31);
    await sync();
    expect(await earned()).toEqual(['first_day_met', 'streak_3', 'streak_7', 'streak_30']);
  });

  test('deleting a mistaken entry earns its day at once', async () => {
    await start(-1, 1);
    await log(-1, 2);
    const [entry] = (await sync()).body.entries;
    expect(await earned()).toEqual([]);
    const now = new Date(server.now()).toISOString();
    await user.call('PUT', `/log-entries/${entry.id}`, {
      ...entry,
      updatedAt: now,
      deletedAt: now,
    });
    expect(await earned()).toEqual(['first_day_met']);
  });

  test('the limit is lowered by a step or by an edit, on the day that it applies', async () => {
    await start(0, 10, { stepDown: 1, stepEveryDays: 7 });
    goTo(6);
    expect(await earned()).toEqual([]);
    goTo(7);
    expect(await earned()).toEqual(['target_lowered']);
    const goal = (await start(5, 10)).at(-1);
    expect(await earned()).toEqual([]);
    await edit(goal, 7, 9);
    expect(await earned()).toEqual(['target_lowered']);
  });

  test('a finished, met day with limit 0 achieves the goal, which keeps counting', async () => {
    await start(-2, 1, { stepDown: 1, stepEveryDays: 1 });
    await log(-1, 1);
    await sync();
    expect((await read()).status).toBe('active');
    goTo(1);
    await sync();
    const goal = await read();
    expect(goal).toMatchObject({ status: 'achieved', endedOn: null });
    const { goals } = (await user.call('DELETE', `/goals/${goal.id}`)).body;
    expect(goals).toMatchObject([{ status: 'achieved', endedOn: day(1) }]);
  });
});

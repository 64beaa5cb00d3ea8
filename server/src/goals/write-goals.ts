import { addDays, type Day, localDay } from '@pouch/shared/days';
import { editPlans } from '@pouch/shared/goals/limit';
import type { Plan } from '@pouch/shared/goals/schemas';
import { canStartOn, START_DATE_OUT_OF_RANGE } from '@pouch/shared/goals/start-date';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { type Queries, withUserLocked } from '../profile/with-user-locked';
import { goals } from './tables';

/** Every read of the account carries them all. A weekly edit takes 19 years to get here. */
const MAX_PLANS = 1000;

const runningFor = (userId: string) => and(eq(goals.userId, userId), isNull(goals.endedOn));

async function findRunning(tx: Queries, userId: string, id: string) {
  const [goal] = await tx
    .select()
    .from(goals)
    .where(and(runningFor(userId), eq(goals.id, id)));
  if (goal) return goal;
  throw new Refusal(404, { code: 'unknown_goal', message: 'That goal is no longer running.' });
}

/** Ends the running goal, and forgets those that cover no day before `coveredFrom`. */
async function endRunning(tx: Queries, userId: string, today: Day, coveredFrom: Day) {
  await tx
    .update(goals)
    .set({
      endedOn: today,
      status: sql`case ${goals.status} when 'active' then 'ended' else ${goals.status} end`,
    })
    .where(runningFor(userId));
  const start = sql`(${goals.plans} -> 0 ->> 'startDate')::date`;
  await tx
    .delete(goals)
    .where(
      and(eq(goals.userId, userId), sql`${start} >= least(${goals.endedOn}, ${coveredFrom}::date)`),
    );
}

/** Runs a write that adds a plan, and undoes it if the plan is out of bounds. */
const addPlan = (
  context: Context,
  userId: string,
  plan: Plan,
  write: (tx: Queries, today: Day) => Promise<unknown>,
) =>
  withUserLocked(context, userId, async (tx, user) => {
    const today = localDay(context.now(), user.timezone);
    if (!canStartOn(plan.startDate, today)) throw new Refusal(400, START_DATE_OUT_OF_RANGE);
    await write(tx, today);
    const stored = await tx.select().from(goals).where(eq(goals.userId, userId));
    if (stored.flatMap(({ plans }) => plans).length > MAX_PLANS) {
      throw new Refusal(409, {
        code: 'too_many_plans',
        message: `A goal history holds ${MAX_PLANS} changes. An earlier start date replaces some.`,
        field: 'startDate',
      });
    }
  });

export const startGoal = (context: Context, userId: string, plan: Plan) =>
  addPlan(context, userId, plan, async (tx, today) => {
    await endRunning(tx, userId, today, plan.startDate);
    await tx.insert(goals).values({ userId, plans: [plan] });
  });

export const editGoal = (context: Context, userId: string, id: string, plan: Plan) =>
  addPlan(context, userId, plan, async (tx, today) => {
    const goal = await findRunning(tx, userId, id);
    // Days before the edit keep their limits, so their review still holds.
    const unchangedThrough = addDays(plan.startDate, -1);
    const isReviewedPast = goal.reviewedThrough !== null && goal.reviewedThrough > unchangedThrough;
    const reviewedThrough = isReviewedPast ? unchangedThrough : goal.reviewedThrough;
    await tx
      .update(goals)
      .set({ plans: editPlans(goal.plans, plan, today), reviewedThrough })
      .where(eq(goals.id, id));
  });

export const endGoal = (context: Context, userId: string, id: string) =>
  withUserLocked(context, userId, async (tx, user) => {
    await findRunning(tx, userId, id);
    const today = localDay(context.now(), user.timezone);
    await endRunning(tx, userId, today, today);
  });

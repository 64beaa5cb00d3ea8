import { addDays, type Day, localDay, timeOn } from '@pouch/shared/days';
import { firstLowering, reviewDays } from '@pouch/shared/goals/milestones';
import type { Goal, MilestoneKind } from '@pouch/shared/goals/schemas';
import { and, count, eq } from 'drizzle-orm';
import type { users } from '../accounts/tables';
import type { Context } from '../context';
import { loggedBetween } from '../entries/queries';
import { logEntries } from '../entries/tables';
import { goals, milestones } from './tables';

/** Entries can be backdated by 30 days, and the longest streak milestone reaches 30 further back. */
const LOOK_BACK_DAYS = 60;

type GoalRow = typeof goals.$inferSelect;
type Tracker = Pick<typeof users.$inferSelect, 'timezone' | 'lastSyncedAt' | 'changeCounter'>;

/** Reviews the days that ended before the last sync, unless nothing changed since the last review. */
async function reviewSyncedDays({ db }: Context, goal: GoalRow, user: Tracker) {
  const start = goal.plans[0]?.startDate;
  if (!start || !user.lastSyncedAt) return undefined;
  const to = addDays(localDay(user.lastSyncedAt.getTime(), user.timezone), -1);
  const unchanged = goal.reviewedThrough === to && goal.reviewedChange === user.changeCounter;
  if (to < start || unchanged) return undefined;
  const from = goal.reviewedThrough ? addDays(goal.reviewedThrough, -LOOK_BACK_DAYS) : start;
  const counts = await db
    .select({ day: logEntries.day, count: count() })
    .from(logEntries)
    .where(loggedBetween(goal.userId, { from, to }))
    .groupBy(logEntries.day)
    .orderBy(logEntries.day);
  return { through: to, ...reviewDays(goal.plans, counts, { from, to }) };
}

/** Stores what a running goal has earned since it was last read. True when it stored anything. */
export async function awardGoal(
  context: Context,
  goal: GoalRow,
  held: Goal['milestones'],
  user: Tracker,
): Promise<boolean> {
  const review = await reviewSyncedDays(context, goal, user);
  const earned: (typeof milestones.$inferInsert)[] = [];
  const earn = (kind: MilestoneKind, time: number) => {
    if (held.some((milestone) => milestone.kind === kind)) return;
    earned.push({ goalId: goal.id, kind, reachedAt: new Date(time) });
  };
  const endOf = (day: Day) => timeOn(addDays(day, 1), user.timezone) - 1;
  review?.reached.forEach((day, kind) => earn(kind, endOf(day)));
  const lowered = firstLowering(goal.plans);
  if (lowered && lowered <= localDay(context.now(), user.timezone)) {
    earn('target_lowered', timeOn(lowered, user.timezone));
  }
  if (!review && earned.length === 0) return false;

  await context.db.transaction(async (tx) => {
    const stillAsRead = await tx
      .update(goals)
      .set({
        status: review?.achieved ? 'achieved' : undefined,
        reviewedThrough: review?.through ?? goal.reviewedThrough,
        reviewedChange: review && user.changeCounter,
      })
      .where(and(eq(goals.id, goal.id), eq(goals.plans, goal.plans)))
      .returning({ id: goals.id });
    if (stillAsRead.length > 0 && earned.length > 0) {
      await tx.insert(milestones).values(earned).onConflictDoNothing();
    }
  });
  return true;
}

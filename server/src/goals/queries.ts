import type { Goal } from '@pouch/shared/goals/schemas';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { awardGoal } from './award';
import { goals, milestones } from './tables';

async function readStored({ db }: Context, userId: string) {
  const { timezone, lastSyncedAt, changeCounter } = users;
  const rows = await db
    .select({ goal: goals, milestone: milestones, user: { timezone, lastSyncedAt, changeCounter } })
    .from(goals)
    .innerJoin(users, eq(users.id, goals.userId))
    .leftJoin(milestones, eq(milestones.goalId, goals.id))
    .where(eq(goals.userId, userId))
    .orderBy(goals.position, milestones.reachedAt);
  const byId = new Map<string, Goal>();
  for (const { goal, milestone } of rows) {
    const found: Goal = byId.get(goal.id) ?? { ...goal, type: 'daily_limit', milestones: [] };
    byId.set(goal.id, found);
    if (milestone) {
      found.milestones.push({ kind: milestone.kind, reachedAt: milestone.reachedAt.toISOString() });
    }
  }
  return { byId, running: rows.find(({ goal }) => goal.endedOn === null) };
}

/** Milestones are awarded here, when goals are read, so that logging never pays for them. */
export async function readGoals(context: Context, userId: string): Promise<Goal[]> {
  const { byId, running } = await readStored(context, userId);
  const held = (running && byId.get(running.goal.id)?.milestones) ?? [];
  const changed = running && (await awardGoal(context, running.goal, held, running.user));
  return [...(changed ? (await readStored(context, userId)).byId : byId).values()];
}

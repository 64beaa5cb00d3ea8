import type { Goal } from '@pouch/shared/goals/schemas';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { goals, milestones } from './tables';

export async function readGoals({ db }: Context, userId: string): Promise<Goal[]> {
  const rows = await db
    .select({ goal: goals, milestone: milestones })
    .from(goals)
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
  return [...byId.values()];
}

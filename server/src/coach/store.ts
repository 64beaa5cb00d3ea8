import { DAILY_REFRESHES, type Finding, type Insight } from '@pouch/shared/coach/schemas';
import type { Day } from '@pouch/shared/days';
import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { eq, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { coachRuns, insights } from './tables';

export interface Run {
  userId: string;
  today: Day;
  madeFor: Day;
  isRefresh: boolean;
}

/** How a run changes the user's row, and the condition on which it may. */
function claimOf({ today, madeFor, isRefresh }: Run) {
  if (!isRefresh) return { set: { madeFor }, setWhere: lt(coachRuns.madeFor, madeFor) };
  // Only a later day starts a new count, so changing zone back and forth gains nothing.
  const isNewDay = lt(coachRuns.refreshDay, today);
  return {
    set: {
      madeFor,
      refreshDay: sql`greatest(${coachRuns.refreshDay}, ${today})`,
      refreshes: sql`case when ${isNewDay} then 1 else ${coachRuns.refreshes} + 1 end`,
    },
    setWhere: or(isNewDay, lt(coachRuns.refreshes, DAILY_REFRESHES)),
  };
}

/** False when the run may not happen. Its row is locked first, so parallel runs take turns. */
export const replaceInsights = ({ db, now }: Context, run: Run, findings: Finding[]) =>
  db.transaction(async (tx) => {
    const { userId, today, madeFor, isRefresh } = run;
    const claimed = await tx
      .insert(coachRuns)
      .values({ userId, madeFor, refreshDay: today, refreshes: Number(isRefresh) })
      .onConflictDoUpdate({ target: coachRuns.userId, ...claimOf(run) })
      .returning();
    if (claimed.length === 0) return false;

    const createdAt = new Date(now());
    const rows = findings.map((finding, position) => ({ ...finding, userId, position, createdAt }));
    await tx.delete(insights).where(eq(insights.userId, userId));
    if (rows.length > 0) await tx.insert(insights).values(rows);
    return true;
  });

export async function readInsights({ db }: Context, userId: string): Promise<Insight[]> {
  const rows = await db
    .select()
    .from(insights)
    .where(eq(insights.userId, userId))
    .orderBy(insights.position);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    disclaimer: DISCLAIMER,
  }));
}

export async function readLastRun({ db }: Context, userId: string) {
  const [run] = await db.select().from(coachRuns).where(eq(coachRuns.userId, userId));
  return run;
}

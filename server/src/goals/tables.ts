import { GOAL_STATUSES, MILESTONE_KINDS, type Plan } from '@pouch/shared/goals/schemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

export const goalStatus = pgEnum('goal_status', GOAL_STATUSES);
export const milestoneKind = pgEnum('milestone_kind', MILESTONE_KINDS);

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: integer().generatedAlwaysAsIdentity(),
    userId: owner(),
    status: goalStatus().notNull().default('active'),
    plans: jsonb().$type<Plan[]>().notNull(),
    endedOn: date(),
    // The last day, and the user's change counter, that milestones were looked for with.
    reviewedThrough: date(),
    reviewedChange: bigint({ mode: 'number' }),
  },
  (table) => [
    index('goals_by_user').on(table.userId),
    uniqueIndex('one_running_goal')
      .on(table.userId)
      .where(sql`${table.endedOn} is null`),
  ],
);

export const milestones = pgTable(
  'milestones',
  {
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: 'cascade' }),
    kind: milestoneKind().notNull(),
    reachedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.goalId, table.kind] })],
);

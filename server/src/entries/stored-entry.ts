import type { Entry } from '@pouch/shared/entries/schemas';
import type { logEntries } from './tables';

export type EntryRow = typeof logEntries.$inferSelect;

export const entryOfRow = (row: EntryRow): Entry => ({
  id: row.id,
  loggedAt: row.loggedAt.toISOString(),
  day: row.day,
  hour: row.hour,
  timezone: row.timezone,
  source: row.source,
  productId: row.productId,
  strengthMg: row.strengthMg,
  unitCost: row.unitCost,
  currency: row.currency,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
  deletedAt: row.deletedAt?.toISOString() ?? null,
});

import { toInstant } from '@pouch/shared/days';
import type { Entry } from '@pouch/shared/entries/schemas';

export interface LocalEntry extends Entry {
  syncState: 'pending' | 'synced' | 'failed';
  /** Why the server refused it, while it is `failed`. */
  failureCode: string | null;
  failureMessage: string | null;
  /** The stamp of the latest version that the server is known to hold. */
  serverUpdatedAt: string | null;
}

export const ENTRY_FIELDS = [
  'id',
  'loggedAt',
  'day',
  'hour',
  'timezone',
  'source',
  'productId',
  'strengthMg',
  'unitCost',
  'currency',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'syncState',
  'failureCode',
  'failureMessage',
  'serverUpdatedAt',
] as const satisfies (keyof LocalEntry)[];

export const SELECT_ENTRIES = `select ${ENTRY_FIELDS.join(', ')} from entries`;

export const PENDING = { syncState: 'pending', failureCode: null, failureMessage: null } as const;

/** A new version, stamped later than the one it edits. A stamp that was refused does not count. */
export function revise(entry: LocalEntry, changes: Partial<Entry>, serverNow: number): LocalEntry {
  const edited = entry.syncState === 'failed' ? entry.serverUpdatedAt : entry.updatedAt;
  const stamp = Math.max(serverNow, edited === null ? 0 : Date.parse(edited) + 1);
  return { ...entry, ...changes, ...PENDING, updatedAt: toInstant(stamp) };
}

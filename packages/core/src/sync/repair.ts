import { localTime, toInstant, zoneOf } from '@pouch/shared/days';
import { BACKDATING_MS, ENTRY_PROBLEMS } from '@pouch/shared/entries/rules';
import type { Entry } from '@pouch/shared/entries/schemas';
import { type LocalEntry, revise } from '../entries/local-entry';

/** Moves an entry by the error of the phone's clock, into the span that the server accepts. */
export function withCorrectedTime(entry: LocalEntry, phoneNow: number, clockOffset: number) {
  const serverNow = phoneNow + clockOffset;
  const correct = (instant: string) => Math.min(Date.parse(instant) + clockOffset, serverNow);
  // The server never changes the creation time of an entry that it holds.
  const isStored = entry.serverUpdatedAt !== null;
  const createdAt = isStored ? Date.parse(entry.createdAt) : correct(entry.createdAt);
  const loggedAt = Math.max(correct(entry.loggedAt), createdAt - BACKDATING_MS);
  return {
    createdAt: toInstant(createdAt),
    loggedAt: toInstant(loggedAt),
    ...localTime(loggedAt, zoneOf(entry)),
  } satisfies Partial<Entry>;
}

/** Mends a refused entry where no choice of the user's is at stake, and leaves the rest to them. */
export function repair(entry: LocalEntry, phoneNow: number, clockOffset: number) {
  const revised = (changes: Partial<Entry>) => revise(entry, changes, phoneNow + clockOffset);
  if (entry.syncState !== 'failed') return undefined;
  if (entry.failureCode === ENTRY_PROBLEMS.futureStamp.code) return revised({});
  if (entry.failureCode === ENTRY_PROBLEMS.unknownProduct.code) return revised({ productId: null });
  if (entry.deletedAt === null) return undefined;
  const corrected = withCorrectedTime(entry, phoneNow, clockOffset);
  return revised({ ...corrected, deletedAt: toInstant(phoneNow + clockOffset) });
}

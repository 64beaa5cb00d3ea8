import { localTime } from '@pouch/shared/days';
import type { Entry, EntryWrite } from '@pouch/shared/entries/schemas';
import type { Caller } from '../sessions/sessions';

/** The version that a write proposes: an omitted field keeps its value, and null clears it. */
export function applyWrite(write: EntryWrite, stored: Entry | undefined, caller: Caller): Entry {
  const {
    timezone: zone = stored?.timezone,
    productId = stored?.productId ?? null,
    strengthMg = stored?.strengthMg ?? null,
    unitCost = stored?.unitCost ?? null,
    currency = stored ? stored.currency : caller.currency,
    deletedAt = stored?.deletedAt ?? null,
  } = write;
  const timezone = zone ?? caller.timezone;
  return {
    id: write.id,
    loggedAt: write.loggedAt,
    ...localTime(Date.parse(write.loggedAt), timezone),
    timezone,
    source: write.source,
    productId,
    strengthMg,
    unitCost,
    // A cost means nothing without its currency.
    currency: currency ?? (unitCost === null ? null : (stored?.currency ?? caller.currency)),
    createdAt: stored?.createdAt ?? write.createdAt ?? write.updatedAt,
    updatedAt: write.updatedAt,
    deletedAt,
  };
}

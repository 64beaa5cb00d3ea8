import { localTime, toInstant, zoneOf } from '@pouch/shared/days';
import { checkChosenTime, REPEAT_TAP_MS } from '@pouch/shared/entries/rules';
import type { Entry } from '@pouch/shared/entries/schemas';
import type { Me } from '@pouch/shared/me';
import type { Product } from '@pouch/shared/products/schemas';
import { ApiError } from '../api/api-error';
import type { Device } from '../device';
import { withCorrectedTime } from '../sync/repair';
import { newEntryId } from './entry-id';
import type { EntryStore } from './entry-store';
import { defaultProductOf, freezeProduct, type FrozenFields } from './frozen-fields';
import { type LocalEntry, PENDING, revise } from './local-entry';

/** What the picker can set. Left out, each is the default for a new entry and unchanged in an edit. */
export interface EntryChoices {
  product?: Product | null;
  strengthMg?: number | null;
  loggedAt?: number;
}

/** A pouch that was logged outside the app, with all that it froze at that moment. */
export interface Tap extends FrozenFields {
  id: string;
  at: number;
  timezone: string;
}

interface LogbookParts {
  device: Device;
  entries: EntryStore;
  me: () => Me;
  timezone: () => string;
  clockOffset: () => number;
  keepProduct: (product: Product) => void;
  showWhileSaving: (entry: LocalEntry, write: Promise<unknown>) => void;
  onWritten: () => void;
}

/** What a user can do to entries. Each call resolves once committed, and needs no network. */
export function createLogbook({ device, entries, me, clockOffset, ...parts }: LogbookParts) {
  let lastAddedAt = -Infinity;

  function chosenFields(choices: EntryChoices, timezone: string, now: number): Partial<Entry> {
    const { product, strengthMg, loggedAt } = choices;
    const problem = loggedAt === undefined ? undefined : checkChosenTime(loggedAt, now);
    if (problem) throw new ApiError(problem);
    if (product) parts.keepProduct(product);
    return {
      ...(product !== undefined && freezeProduct(me(), product)),
      ...(strengthMg !== undefined && { strengthMg }),
      ...(loggedAt !== undefined && {
        loggedAt: toInstant(loggedAt),
        ...localTime(loggedAt, timezone),
      }),
    };
  }

  const entryOf = ({ at, ...tap }: Tap, source: Entry['source']): LocalEntry => ({
    ...tap,
    ...localTime(at, tap.timezone),
    ...PENDING,
    source,
    loggedAt: toInstant(at),
    createdAt: toInstant(at),
    updatedAt: toInstant(at + clockOffset()),
    deletedAt: null,
    serverUpdatedAt: null,
  });

  async function insertMissing(added: LocalEntry[]) {
    const written = await entries.change(added, (entry, stored) => (stored ? undefined : entry));
    if (written.length > 0) parts.onWritten();
  }

  async function update(id: string, changesTo: (entry: LocalEntry) => Partial<Entry>) {
    await entries.change([{ id }], (_, stored) => {
      if (!stored) throw new ApiError({ code: 'not_found', message: 'That entry is gone.' });
      return revise(stored, changesTo(stored), device.now() + clockOffset());
    });
    parts.onWritten();
  }

  return {
    isRepeatTap: () => Math.abs(device.now() - lastAddedAt) < REPEAT_TAP_MS,

    /** Shows in `today` before this returns, and is taken out again if the write fails. */
    async add(choices: EntryChoices = {}): Promise<LocalEntry> {
      const at = device.now();
      const timezone = parts.timezone();
      const id = newEntryId(device.randomBytes);
      const tap = { id, at, timezone, ...freezeProduct(me(), defaultProductOf(me())) };
      const source = choices.loggedAt === undefined ? 'app' : 'manual';
      const entry = { ...entryOf(tap, source), ...chosenFields(choices, timezone, at) };
      const write = insertMissing([entry]);
      parts.showWhileSaving(entry, write);
      lastAddedAt = at;
      await write.catch((error: unknown) => {
        lastAddedAt = -Infinity;
        throw error;
      });
      return entry;
    },

    /** Stores the widget's taps. One that is already here, even deleted, is left as it is. */
    takeIn: (taps: Tap[]) => insertMissing(taps.map((tap) => entryOf(tap, 'widget'))),

    edit: (id: string, { product, strengthMg, loggedAt }: EntryChoices) =>
      update(id, (entry) => {
        // A form hands back what it showed: only a real change is checked or frozen anew.
        const changed = {
          product: (product?.id ?? null) === entry.productId ? undefined : product,
          loggedAt: loggedAt === Date.parse(entry.loggedAt) ? undefined : loggedAt,
          strengthMg,
        };
        return chosenFields(changed, zoneOf(entry), device.now());
      }),

    remove: (id: string) =>
      update(id, () => ({ deletedAt: toInstant(device.now() + clockOffset()) })),

    restore: (id: string) => update(id, () => ({ deletedAt: null })),

    /** The one-tap fix for an entry that the server refused. */
    correctTime: (id: string) =>
      update(id, (entry) => withCorrectedTime(entry, device.now(), clockOffset())),
  };
}

export type Logbook = ReturnType<typeof createLogbook>;

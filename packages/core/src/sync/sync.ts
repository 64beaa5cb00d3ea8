import { changesSchema, type Entry, MAX_BATCH_ENTRIES } from '@pouch/shared/entries/schemas';
import { createStore } from 'zustand/vanilla';
import { answer, type Api } from '../api/api';
import { isUnreachable } from '../api/api-error';
import type { Device } from '../device';
import type { EntryStore } from '../entries/entry-store';
import type { SyncPosition } from '../storage/account-records';
import { merge } from './merge';
import { pushPending } from './push';
import { repair } from './repair';
import { withRetries } from './retries';

/** An entry can be refused for its time, its stamp and its product, one after the other. */
const MAX_REPAIR_ROUNDS = 3;

export interface SyncStatus {
  pending: number;
  failed: number;
  isSyncing: boolean;
  /** Why the last attempt stopped short: no answer from the server, or an error. */
  trouble: 'offline' | 'error' | null;
  /** From 0 to 1 while more than a page is coming down, as on a new phone. */
  download: number | null;
  lastSyncedAt: number | null;
}

interface SyncParts {
  device: Device;
  api: Api;
  entries: EntryStore;
  position: SyncPosition;
  savePosition: () => Promise<unknown>;
  beforeSync: () => Promise<void>;
  onPulled: (entries: Entry[]) => void;
  afterSync: () => Promise<void>;
}

/** The steps and their order are explained in docs/sync.md. */
export async function openSync({ device, api, entries, position, ...parts }: SyncParts) {
  const status = createStore<SyncStatus>(() => ({
    pending: 0,
    failed: 0,
    isSyncing: false,
    trouble: null,
    download: null,
    lastSyncedAt: position.lastSyncedAt,
  }));
  const recount = async () => status.setState(await entries.countUnsynced());

  /** Gives true once the phone has caught up. */
  async function pullPage() {
    const query = { cursor: position.cursor ?? undefined };
    const page = await answer(
      api.GET('/log-entries/changes', { params: { query } }),
      changesSchema,
    );
    const isNewEpoch = page.epoch !== position.epoch;
    if (isNewEpoch) await entries.markAllPending();
    await entries.change(page.entries, merge);
    parts.onPulled(page.entries);
    const isCaughtUp = !page.hasMore && !isNewEpoch;
    Object.assign(position, { cursor: page.cursor, epoch: page.epoch });
    if (isCaughtUp) position.lastSyncedAt = device.now();
    await parts.savePosition();
    status.setState({
      download: page.hasMore ? page.progress : null,
      lastSyncedAt: position.lastSyncedAt,
    });
    return isCaughtUp;
  }

  async function repairRefused() {
    const refused = await entries.unsynced('failed', 10 * MAX_BATCH_ENTRIES);
    const repaired = await entries.change(
      refused,
      (_, stored) => stored && repair(stored, device.now(), position.clockOffset),
    );
    return repaired.length > 0;
  }

  async function exchange() {
    for (let round = 0; ; round++) {
      // Pushing between pages lets a pouch logged during a long download go up at once.
      do await pushPending(api, entries);
      while (!(await pullPage()));
      // After the pull, so that a renewed stamp beats a version whose answer was lost.
      if (round === MAX_REPAIR_ROUNDS || !(await repairRefused())) return;
    }
  }

  async function attempt() {
    status.setState({ isSyncing: true });
    try {
      await parts.beforeSync();
      await exchange();
      await parts.afterSync();
      status.setState({ isSyncing: false, trouble: null });
      return true;
    } catch (error) {
      status.setState({ isSyncing: false, trouble: isUnreachable(error) ? 'offline' : 'error' });
      return false;
    }
  }

  entries.subscribe(() => void recount().catch(() => undefined));
  await recount();
  return { status, ...withRetries(device.after, attempt) };
}

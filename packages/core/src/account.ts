import type { Me } from '@pouch/shared/me';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from './api/api';
import type { Device } from './device';
import type { History } from './entries/history';
import type { LocalEntry } from './entries/local-entry';
import type { Logbook } from './entries/logbook';
import type { Today } from './entries/today';
import type { SyncStatus } from './sync/sync';

/** Everything of the signed-in user. Once it has closed, it can no longer read or write the phone. */
export interface Account {
  id: string;
  token: string;
  device: Device;
  api: Api;
  queries: QueryClient;
  me: StoreApi<Me>;
  today: StoreApi<Today>;
  logbook: Logbook;
  history: History;
  sync: {
    status: StoreApi<SyncStatus>;
    /** Never rejects: `status` says how it went. */
    run: () => Promise<void>;
    /** The entries that wait, tombstones included, those that failed first. */
    waiting: (limit: number) => Promise<LocalEntry[]>;
    /** Takes in what services hold, such as the widget's taps, and counts what is unsynced. */
    countWaiting: () => Promise<number>;
  };
  /** Awaits a write that answers with `Me`, and keeps the answer. */
  adopt: (write: Promise<{ data?: Me }>) => Promise<Me>;
  /** For a launch, foreground or reconnect: renews today, syncs, and reads `Me`. Never rejects. */
  refresh: () => Promise<void>;
}

export interface RunningService {
  /** Moves entries that are held elsewhere into the logbook. Runs before each sync and closing. */
  collect?: () => Promise<void>;
  stop?: () => void;
}

/** Work that runs while an account is open, such as the widget or the socket. */
export interface AccountService {
  open?: (account: Account) => RunningService;
  /** Removes what the service keeps on the phone. Runs whenever the app is signed out. */
  clear?: () => Promise<void> | void;
}

import { addDays, type Day, localDay, MINUTE_MS, timeOn } from '@pouch/shared/days';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import type { EntryStore } from './entry-store';
import type { History } from './history';
import type { LocalEntry } from './local-entry';

const END_OF_TIME = '9999';

export interface Today {
  day: Day;
  timezone: string;
  /** Newest first, with any that are still being saved. */
  entries: LocalEntry[];
  /** Of any day. Null until the first entry. */
  lastLoggedAt: string | null;
}

interface TodayParts {
  device: Device;
  entries: EntryStore;
  history: History;
  timezone: () => string;
}

const newestFirst = (a: LocalEntry, b: LocalEntry) =>
  Date.parse(b.loggedAt) - Date.parse(a.loggedAt);

/** Today's entries in memory, so that a tap can show on the next frame, ahead of its commit. */
export async function openToday({ device, entries, history, timezone }: TodayParts) {
  async function read(): Promise<Today> {
    const zone = timezone();
    const day = localDay(device.now(), zone);
    const [logged, last] = await Promise.all([
      history.entriesBetween({ from: day, to: day }),
      history.lastEntryBefore(END_OF_TIME),
    ]);
    return { day, timezone: zone, entries: logged.reverse(), lastLoggedAt: last?.loggedAt ?? null };
  }

  let saved = await read();
  let reloading = Promise.resolve();
  let cancelTimer = () => {};
  const saving = new Set<LocalEntry>();
  const store = createStore<Today>(() => saved);

  function publish() {
    const unseen = [...saving].filter(({ id }) => !saved.entries.some((entry) => entry.id === id));
    let { lastLoggedAt } = saved;
    for (const { loggedAt } of unseen) {
      if (lastLoggedAt === null || loggedAt > lastLoggedAt) lastLoggedAt = loggedAt;
    }
    const shown = [...unseen.filter(({ day }) => day === saved.day), ...saved.entries];
    store.setState({ ...saved, entries: shown.sort(newestFirst), lastLoggedAt });
  }

  function reload() {
    reloading = read().then(
      (fresh) => {
        saved = fresh;
        publish();
      },
      // The account has closed, or the next change or minute will read again.
      () => undefined,
    );
  }

  /** Moves on if the day or the zone has changed, and looks again at midnight or in a minute. */
  function renew() {
    const zone = timezone();
    const day = localDay(device.now(), zone);
    if (day !== saved.day || zone !== saved.timezone) reload();
    const untilMidnight = timeOn(addDays(day, 1), zone) - device.now();
    cancelTimer();
    cancelTimer = device.after(Math.max(1, Math.min(MINUTE_MS, untilMidnight)), () => void renew());
    return reloading;
  }

  function showWhileSaving(entry: LocalEntry, write: Promise<unknown>) {
    saving.add(entry);
    publish();
    void Promise.allSettled([write])
      .then(() => reloading)
      .then(() => {
        saving.delete(entry);
        if (!saved.entries.some(({ id }) => id === entry.id)) publish();
      });
  }

  entries.subscribe(reload);
  void renew();
  return { store, renew, showWhileSaving, stop: () => cancelTimer() };
}

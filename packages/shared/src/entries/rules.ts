import { addDays, type Day, DAY_MS, MINUTE_MS } from '../days';
import type { Problem } from '../errors';
import type { Entry } from './schemas';

const CLOCK_DRIFT_MS = 5 * MINUTE_MS;
const BACKDATING_DAYS = 30;
export const BACKDATING_MS = BACKDATING_DAYS * DAY_MS;
export const REPEAT_TAP_MS = 3000;

export const ENTRY_PROBLEMS = {
  future: { code: 'logged_in_future', message: 'That time is in the future.', field: 'loggedAt' },
  tooOld: {
    code: 'logged_too_long_ago',
    message: 'A pouch can be logged up to 30 days back.',
    field: 'loggedAt',
  },
  futureStamp: {
    code: 'updated_in_future',
    message: "The change is stamped in the future. Check the phone's clock.",
    field: 'updatedAt',
  },
  unknownProduct: {
    code: 'unknown_product',
    message: 'That product is not in the catalogue.',
    field: 'productId',
  },
} satisfies Record<string, Problem>;

type Version = Pick<Entry, 'updatedAt' | 'deletedAt'>;

/** The later stamp wins. On a tie a deletion wins, and otherwise the server's version stays. */
export function beatsServer(candidate: Version, server: Version): boolean {
  if (candidate.updatedAt !== server.updatedAt) return candidate.updatedAt > server.updatedAt;
  return candidate.deletedAt !== null && server.deletedAt === null;
}

export const earliestDayToAdd = (today: Day) => addDays(today, -BACKDATING_DAYS);

/** The app's check of a time that the user picks. */
export function checkChosenTime(time: number, now: number): Problem | undefined {
  if (time > now) return ENTRY_PROBLEMS.future;
  if (time < now - BACKDATING_MS) return ENTRY_PROBLEMS.tooOld;
  return undefined;
}

/** The server's check. Backdating is measured from creation, so a long wait offline is harmless. */
export function checkArrival(entry: Entry, now: number): Problem | undefined {
  const loggedAt = Date.parse(entry.loggedAt);
  if (loggedAt > now + CLOCK_DRIFT_MS) return ENTRY_PROBLEMS.future;
  if (loggedAt < Date.parse(entry.createdAt) - BACKDATING_MS) return ENTRY_PROBLEMS.tooOld;
  if (Date.parse(entry.updatedAt) > now + CLOCK_DRIFT_MS) return ENTRY_PROBLEMS.futureStamp;
  return undefined;
}

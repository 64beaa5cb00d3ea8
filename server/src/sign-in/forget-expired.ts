import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../sessions/tables';
import { googleTickets, googleVisits, knownDevices, signInCodes, signInTries } from './tables';

const EXPIRING = [sessions, signInCodes, signInTries, knownDevices, googleVisits, googleTickets];

/** Only tidies: every read checks the expiry itself. */
export async function forgetExpired({ db, now }: Context) {
  for (const table of EXPIRING) await db.delete(table).where(lte(table.expiresAt, new Date(now())));
}

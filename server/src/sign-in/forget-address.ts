import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { hashToken } from '../sessions/sessions';
import { googleTickets, signInCodes, signInTries } from './tables';

/** Removes the rows that hang on an address rather than on a user. */
export async function forgetAddress(db: Context['db'], email: string) {
  const addressHash = hashToken(email);
  await db.delete(signInCodes).where(eq(signInCodes.addressHash, addressHash));
  await db.delete(signInTries).where(eq(signInTries.subjectHash, addressHash));
  await db.delete(googleTickets).where(eq(googleTickets.addressHash, addressHash));
}

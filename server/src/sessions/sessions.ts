import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@pouch/shared/days';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { accountDeleted, Refusal } from '../http/refusal';
import { createSessionFinder } from './session-finder';
import { deletedTokens, sessions } from './tables';

const SESSION_MS = 90 * DAY_MS;

export interface Caller {
  id: string;
  timezone: string;
  currency: string;
  tokenHash: string;
}

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export const randomToken = () => randomBytes(32).toString('base64url');

export async function openSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomToken();
  const expiresAt = new Date(now() + SESSION_MS);
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Whoever calls this emits `sessions-ended` once it is committed. */
export async function endSessions({ db }: Context, userId: string, exceptTokenHash = '') {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, exceptTokenHash)));
}

/** Gives a function that names a token's owner, or refuses with 401. */
export function createTokenCheck({ database, db, now }: Context) {
  const finder = createSessionFinder(database);

  return async (token: string): Promise<Caller> => {
    const tokenHash = hashToken(token);
    const session = await finder.load(tokenHash);
    const deleted = session
      ? session.isDeleted
      : (await db.$count(deletedTokens, eq(deletedTokens.tokenHash, tokenHash))) > 0;
    if (deleted) throw accountDeleted();
    const remaining = (session?.expiresAtMs ?? 0) - now();
    if (!session || remaining <= 0) {
      throw new Refusal(401, { code: 'unauthorized', message: 'Please sign in again.' });
    }
    // Sliding once a day keeps a write off nearly every request.
    if (remaining < SESSION_MS - DAY_MS) {
      const expiresAt = new Date(now() + SESSION_MS);
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return { id: session.id, timezone: session.timezone, currency: session.currency, tokenHash };
  };
}

import { isPremium } from '@pouch/shared/billing/entitlement';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { entitlements } from '../billing/tables';
import type { Context } from '../context';
import { sessions } from '../sessions/tables';

/** Who holds each of these sessions, for all of a server's sockets at once. Ended ones are absent. */
export async function readHolders({ db, now }: Context, tokenHashes: string[]) {
  const rows = await db
    .select({ tokenHash: sessions.tokenHash, userId: users.id, entitlement: entitlements })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deletedRequestedAt)))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(inArray(sessions.tokenHash, tokenHashes), gt(sessions.expiresAt, new Date(now()))));
  return new Map(
    rows.map(({ tokenHash, userId, entitlement }) => {
      const expiresAt = entitlement?.expiresAt?.toISOString() ?? null;
      const premium = isPremium({ state: entitlement?.state ?? 'none', expiresAt }, now());
      return [tokenHash, { userId, premium }];
    }),
  );
}

import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { ratings } from '../ratings/tables';
import { deletedTokens, sessions } from '../sessions/tables';
import { forgetAddress } from '../sign-in/forget-address';
import { deletedAccounts } from './tables';

export const accountHash = sql<string>`encode(sha256(uuid_send(${users.id})), 'hex')`;

/**
 * The half of deletion that happens at once: the person is signed out, hidden from everyone and
 * free to start again. It is harmless to repeat.
 */
export async function closeAccount({ db, now, events }: Context, userId: string) {
  const isUser = eq(users.id, userId);
  await db.transaction(async (tx) => {
    const [user] = await tx
      .select({ email: users.email, requestedAt: users.deletedRequestedAt, accountHash })
      .from(users)
      .where(isUser)
      .for('no key update');
    if (!user) return;
    await tx
      .update(users)
      .set({
        deletedRequestedAt: user.requestedAt ?? new Date(now()),
        email: null,
        googleSubject: null,
        passwordHash: null,
        handle: null,
        displayName: '',
        shareWithFriends: false,
        showOnLeaderboard: false,
      })
      .where(isUser);
    await tx.execute(sql`
      with ended as (delete from ${sessions} where user_id = ${userId} returning token_hash)
      insert into ${deletedTokens} select token_hash from ended on conflict do nothing`);
    if (user.email) await forgetAddress(tx, user.email);
    await tx.delete(ratings).where(eq(ratings.userId, userId));
    await tx
      .insert(deletedAccounts)
      .values({ accountHash: user.accountHash })
      .onConflictDoNothing();
  });
  events.emit('sessions-ended', userId);
  events.emit('account-deleted', userId);
}

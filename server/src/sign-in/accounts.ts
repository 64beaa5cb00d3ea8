import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { endSessions, openSession } from '../sessions/sessions';
import { forgetDevices, rememberDevice } from './known-devices';

export interface Account {
  id: string;
  email: string;
  googleSubject: string | null;
}

export const inTransaction = <Result>(
  context: Context,
  work: (inside: Context) => Promise<Result>,
) => context.db.transaction((db) => work({ ...context, db }));

/** Holds the row, so that a deletion or a new password comes wholly before or after a sign-in. */
export async function lockAccount({ db }: Context, ...conditions: SQL[]) {
  const [user] = await db
    .select({ id: users.id, email: users.email, googleSubject: users.googleSubject })
    .from(users)
    .where(and(...conditions, isNull(users.deletedRequestedAt)))
    .for('no key update');
  return user?.email ? { ...user, email: user.email } : undefined;
}

/** Call it only once the address is proved: this is where accounts come from. */
export async function lockOrCreateAccount(context: Context, email: string): Promise<Account> {
  await context.db
    .insert(users)
    .values({ email, createdAt: new Date(context.now()) })
    .onConflictDoNothing({ target: users.email });
  const account = await lockAccount(context, eq(users.email, email));
  if (account) return account;
  // An operator has marked the account, and the purge has not yet freed its address.
  throw new Refusal(409, {
    code: 'deletion_under_way',
    message: 'This account is being deleted. Try again in an hour to start a new one.',
  });
}

/** Every session but the one named ends. Emit `sessions-ended` after the commit. */
export async function replacePassword(
  context: Context,
  userId: string,
  passwordHash: string,
  exceptTokenHash?: string,
) {
  await context.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await forgetDevices(context, userId);
  await endSessions(context, userId, exceptTokenHash);
}

export async function admit(context: Context, account: Account, deviceKey: string | undefined) {
  await rememberDevice(context, account, deviceKey);
  return { token: await openSession(context, account.id) };
}

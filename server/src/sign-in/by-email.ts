import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { accountDeleted, Refusal } from '../http/refusal';
import type { Caller } from '../sessions/sessions';
import {
  admit,
  inTransaction,
  lockAccount,
  lockOrCreateAccount,
  replacePassword,
} from './accounts';
import { redeemCode } from './codes';
import { refuseCommonPassword } from './common-passwords';
import { redeemTicket } from './google/identities';
import { rememberDevice } from './known-devices';
import { refundTry, spendTry } from './limits';
import { matchesHash, slowHash } from './slow-hash';
import type { Visitor } from './visitor';

export async function signInByCode(
  context: Context,
  visitor: Visitor,
  { code, password, googleTicket }: { code: string; password?: string; googleTicket?: string },
) {
  // First, so that a refused password does not cost the code.
  if (password) refuseCommonPassword(password, visitor.email);
  await redeemCode(context, visitor, code);
  const passwordHash = password && (await slowHash(password));

  const { userId, token } = await inTransaction(context, async (inside) => {
    const account = await lockOrCreateAccount(inside, visitor.email);
    if (passwordHash) await replacePassword(inside, account.id, passwordHash);
    if (googleTicket) await redeemTicket(inside, account, googleTicket);
    return { userId: account.id, ...(await admit(inside, account, visitor.deviceKey)) };
  });
  if (passwordHash) context.events.emit('sessions-ended', userId);
  return { token };
}

export async function signInByPassword(context: Context, visitor: Visitor, password: string) {
  await spendTry(context, 'password', visitor);
  const hasAddress = eq(users.email, visitor.email);
  const [user] = await context.db.select().from(users).where(hasAddress);
  const passwordHash = user?.passwordHash ?? '';

  const answer =
    (await matchesHash(passwordHash, password)) &&
    (await inTransaction(context, async (inside) => {
      // The password may have been replaced while it was being checked.
      const account = await lockAccount(inside, hasAddress, eq(users.passwordHash, passwordHash));
      return account && admit(inside, account, visitor.deviceKey);
    }));
  if (!answer) {
    throw new Refusal(400, {
      code: 'wrong_password',
      field: 'password',
      message: 'That email and password do not match. Try again, or use a code instead.',
    });
  }
  await refundTry(context, 'password', visitor);
  return answer;
}

/** A session alone is not enough: whoever holds an unlocked phone must also read the mail. */
export async function changePassword(
  context: Context,
  caller: Caller,
  visitor: Visitor,
  { code, password }: { code: string; password: string },
) {
  refuseCommonPassword(password, visitor.email);
  await redeemCode(context, visitor, code);
  const passwordHash = await slowHash(password);
  await inTransaction(context, async (inside) => {
    const account = await lockAccount(inside, eq(users.id, caller.id));
    if (!account) throw accountDeleted();
    await replacePassword(inside, account.id, passwordHash, caller.tokenHash);
    await rememberDevice(inside, account, visitor.deviceKey);
  });
  context.events.emit('sessions-ended', caller.id);
}

import { HOUR_MS } from '@pouch/shared/days';
import { and, eq, gt } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { hashToken, randomToken } from '../../sessions/sessions';
import { type Account, admit, inTransaction, lockAccount, lockOrCreateAccount } from '../accounts';
import { googleTickets } from '../tables';
import type { GoogleIdentity } from './provider';

async function link({ db }: Context, account: Account, googleSubject: string) {
  // An identity has one account, and this is the latest that it was proved for.
  await db.update(users).set({ googleSubject: null }).where(eq(users.googleSubject, googleSubject));
  await db.update(users).set({ googleSubject }).where(eq(users.id, account.id));
}

/** Gives a session, or a ticket that joins the identity once its address is confirmed by code. */
export function signInByGoogle(context: Context, identity: GoogleIdentity, deviceKey?: string) {
  const { subject, email } = identity;
  return inTransaction(context, async (inside) => {
    const linked = await lockAccount(inside, eq(users.googleSubject, subject));
    if (linked) return admit(inside, linked, deviceKey);

    const account = identity.isVouchedFor ? await lockOrCreateAccount(inside, email) : undefined;
    // Another identity on the account means that the address was given to somebody new.
    if (account && (account.googleSubject ?? subject) === subject) {
      await link(inside, account, subject);
      return admit(inside, account, deviceKey);
    }

    const googleTicket = randomToken();
    await inside.db.insert(googleTickets).values({
      ticketHash: hashToken(googleTicket),
      addressHash: hashToken(email),
      googleSubject: subject,
      expiresAt: new Date(context.now() + HOUR_MS),
    });
    return { email, googleTicket };
  });
}

/** A lapsed ticket joins nothing, and the code still signs its owner in. */
export async function redeemTicket(context: Context, account: Account, ticket: string) {
  const [waiting] = await context.db
    .delete(googleTickets)
    .where(
      and(
        eq(googleTickets.ticketHash, hashToken(ticket)),
        eq(googleTickets.addressHash, hashToken(account.email)),
        gt(googleTickets.expiresAt, new Date(context.now())),
      ),
    )
    .returning();
  if (waiting) await link(context, account, waiting.googleSubject);
}

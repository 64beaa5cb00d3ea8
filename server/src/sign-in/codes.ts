import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@pouch/shared/days';
import { CODE_DIGITS, CODE_MINUTES } from '@pouch/shared/sign-in/schemas';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { type Mail, sendMail } from '../mail/mailer';
import { refundTry, spendTry } from './limits';
import { matchesHash, slowHash } from './slow-hash';
import { signInCodes } from './tables';
import type { Visitor } from './visitor';

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Pouch Tracker code`,
  text: [
    `Your code is ${code}`,
    `Enter it in Pouch Tracker to sign in or to set a password. It works once, for ${CODE_MINUTES} minutes.`,
    'Never pass it on: nobody from Pouch Tracker will ask for it. If you did not ask for a code, you can ignore this email.',
  ].join('\n\n'),
});

/** Mails a new code, which replaces the last. It never looks at whether there is an account. */
export async function sendCode(context: Context, visitor: Visitor, log: FastifyBaseLogger) {
  const { addressHash, holder } = visitor;
  await spendTry(context, 'send', visitor);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  // A fast hash of six digits would be undone in a second.
  const codeHash = await slowHash(code);

  try {
    await sendMail(context.config, codeMail(visitor.email, code));
  } catch (error) {
    log.warn({ err: error }, 'the mail server did not take a sign-in code');
    await refundTry(context, 'send', { addressHash, holder });
    throw new Refusal(503, {
      code: 'mail_unavailable',
      message: 'The code could not be sent. Check the address, and try again in a moment.',
    });
  }

  const fresh = { codeHash, expiresAt: new Date(context.now() + CODE_MINUTES * MINUTE_MS) };
  await context.db
    .insert(signInCodes)
    .values({ addressHash, holder, ...fresh })
    .onConflictDoUpdate({ target: [signInCodes.addressHash, signInCodes.holder], set: fresh });
}

/** Uses the code up, or refuses. */
export async function redeemCode(context: Context, visitor: Visitor, code: string) {
  const { db, now } = context;
  await spendTry(context, 'code', visitor);
  const isLive = and(
    eq(signInCodes.addressHash, visitor.addressHash),
    eq(signInCodes.holder, visitor.holder),
    gt(signInCodes.expiresAt, new Date(now())),
  );
  const [{ codeHash } = { codeHash: '' }] = await db.select().from(signInCodes).where(isLive);
  // Of two requests with the right code, only one deletes the row.
  const [redeemed] = (await matchesHash(codeHash, code))
    ? await db
        .delete(signInCodes)
        .where(and(isLive, eq(signInCodes.codeHash, codeHash)))
        .returning()
    : [];
  if (!redeemed) {
    throw new Refusal(400, {
      code: 'wrong_code',
      field: 'code',
      message: 'That code is wrong or has expired. Use the newest email, or send a new code.',
    });
  }
  await refundTry(context, 'code', visitor);
  await refundTry(context, 'send', visitor);
}

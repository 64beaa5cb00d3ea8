import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pouch/shared/days';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { signInTries } from './tables';
import type { Visitor } from './visitor';

type Action = 'send' | 'code' | 'password' | 'google';
type Span = 'client' | 'quarter' | 'day';

/** What may be tried without success: per client an hour, and per address in 15 minutes and a day. */
const LIMITS: Record<Action, Partial<Record<Span, number>> & { refusal: string }> = {
  send: { client: 30, quarter: 5, day: 20, refusal: 'Too many codes were asked for.' },
  code: { client: 100, quarter: 5, day: 20, refusal: 'Too many wrong codes.' },
  password: { client: 100, quarter: 10, day: 50, refusal: 'Too many wrong passwords.' },
  google: { client: 100, refusal: 'Too many tries with Google.' },
};

type Who = Partial<Pick<Visitor, 'addressHash' | 'holder' | 'clientHash'>>;

function countersOf(action: Action, { addressHash, holder = '', clientHash }: Who) {
  const counter = (span: Span, windowMs: number, subjectHash?: string) => {
    const max = LIMITS[action][span];
    if (!subjectHash || !max) return [];
    const key = { subjectHash, holder, limitName: `${action}/${span}` };
    const isRow = and(
      eq(signInTries.subjectHash, subjectHash),
      eq(signInTries.holder, holder),
      eq(signInTries.limitName, key.limitName),
    );
    return [{ key, isRow, max, windowMs }];
  };
  return [
    ...counter('client', HOUR_MS, clientHash),
    ...counter('quarter', 15 * MINUTE_MS, addressHash),
    ...counter('day', DAY_MS, addressHash),
  ];
}

function describeWait(ms: number) {
  const minutes = Math.ceil(ms / MINUTE_MS);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(ms / HOUR_MS)} hours`;
}

/**
 * Counts a try before it is made, or refuses with 429. Each count is one conditional statement,
 * so parallel requests and several servers cannot overspend.
 */
export async function spendTry({ db, now }: Context, action: Action, who: Who) {
  const { subjectHash, holder, limitName, used, expiresAt } = signInTries;
  const isOver = sql`${expiresAt} <= ${new Date(now()).toISOString()}`;
  for (const { key, isRow, max, windowMs } of countersOf(action, who)) {
    const spent = await db
      .insert(signInTries)
      .values({ ...key, used: 1, expiresAt: new Date(now() + windowMs) })
      .onConflictDoUpdate({
        target: [subjectHash, holder, limitName],
        set: {
          used: sql`case when ${isOver} then 1 else ${used} + 1 end`,
          expiresAt: sql`case when ${isOver} then excluded.expires_at else ${expiresAt} end`,
        },
        setWhere: sql`${isOver} or ${used} < ${max}`,
      })
      .returning({ used });
    if (spent.length > 0) continue;

    const [full] = await db.select({ expiresAt }).from(signInTries).where(isRow);
    const wait = describeWait((full?.expiresAt.getTime() ?? 0) - now());
    const message = `${LIMITS[action].refusal} Try again in ${wait}.`;
    throw new Refusal(429, { code: 'too_many_tries', message });
  }
}

/** Gives back one try. The wrong ones still count, so an owner's sign-in earns a guesser nothing. */
export async function refundTry({ db }: Context, action: Action, who: Who) {
  for (const { isRow } of countersOf(action, who)) {
    await db
      .update(signInTries)
      .set({ used: sql`${signInTries.used} - 1` })
      .where(and(isRow, gt(signInTries.used, 0)));
  }
}

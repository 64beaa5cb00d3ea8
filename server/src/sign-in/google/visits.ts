import { MINUTE_MS } from '@pouch/shared/days';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { hashToken, randomToken } from '../../sessions/sessions';
import { googleVisits } from '../tables';

const VISIT_MS = 15 * MINUTE_MS;
const HAND_BACK_MS = 2 * MINUTE_MS;

export async function beginVisit({ db, now }: Context, appChallenge: string, returnTo: string) {
  const secrets = { state: randomToken(), nonce: randomToken(), pkceVerifier: randomToken() };
  const expiresAt = new Date(now() + VISIT_MS);
  await db.insert(googleVisits).values({ ...secrets, appChallenge, returnTo, expiresAt });
  return secrets;
}

/**
 * Keeps Google's answer, once, and gives the address that takes the browser back to the app.
 * A visit that has expired goes back too, since only the app can offer another try.
 */
export async function handBack({ db, now }: Context, answer: URLSearchParams) {
  const code = randomToken();
  const expiresAt = new Date(now() + HAND_BACK_MS).toISOString();
  const [visit] = await db
    .update(googleVisits)
    .set({
      handBackHash: hashToken(code),
      callbackQuery: answer.toString(),
      expiresAt: sql`least(${googleVisits.expiresAt}, ${expiresAt})`,
    })
    .where(
      and(eq(googleVisits.state, answer.get('state') ?? ''), isNull(googleVisits.handBackHash)),
    )
    .returning();
  if (!visit) return undefined;
  const wasCancelled = answer.get('error') === 'access_denied';
  return wasCancelled ? visit.returnTo : `${visit.returnTo}?code=${code}`;
}

/** Ends a visit for the app that began it. The code alone neither works nor spoils the visit. */
export async function endVisit({ db, now }: Context, code: string, verifier: string) {
  const [visit] = await db
    .delete(googleVisits)
    .where(
      and(
        eq(googleVisits.handBackHash, hashToken(code)),
        eq(googleVisits.appChallenge, hashToken(verifier)),
        gt(googleVisits.expiresAt, new Date(now())),
      ),
    )
    .returning();
  return visit;
}

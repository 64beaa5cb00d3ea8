import { type Entitlement, isPremium } from '@pouch/shared/billing/entitlement';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { entitlements } from './tables';

export async function readEntitlement({ db, now }: Context, userId: string): Promise<Entitlement> {
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!row) return { premium: false, state: 'none', expiresAt: null, trialUsed: false };
  const expiresAt = row.expiresAt?.toISOString() ?? null;
  const premium = isPremium({ state: row.state, expiresAt }, now());
  const state = premium || row.state === 'none' ? row.state : 'expired';
  return { premium, state, expiresAt, trialUsed: row.trialUsed };
}

import { type Entitlement, entitlementAt } from '@pouch/shared/billing/entitlement';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { entitlements } from './tables';

const NEVER_SUBSCRIBED = { state: 'none', expiresAt: null, trialUsed: false } as const;

export async function readEntitlement({ db, now }: Context, userId: string): Promise<Entitlement> {
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  const stored = row ?? NEVER_SUBSCRIBED;
  return entitlementAt({ ...stored, expiresAt: stored.expiresAt?.toISOString() ?? null }, now());
}

import type { Me } from '@pouch/shared/me';
import { eq } from 'drizzle-orm';
import { readEntitlement } from '../billing/queries';
import type { Context } from '../context';
import { readGoals } from '../goals/queries';
import { accountDeleted } from '../http/refusal';
import { readOwnProducts } from '../products/queries';
import { users } from './tables';

export async function readMe(context: Context, userId: string): Promise<Me> {
  const [[user], goals, products, entitlement] = await Promise.all([
    context.db.select().from(users).where(eq(users.id, userId)),
    readGoals(context, userId),
    readOwnProducts(context, userId),
    readEntitlement(context, userId),
  ]);
  if (!user?.email) throw accountDeleted();
  const { id, email, handle, passwordHash } = user;
  // The route's schema keeps only a profile's own fields of the row.
  const profile = handle === null ? null : { ...user, handle };
  return { id, email, hasPassword: passwordHash !== null, profile, goals, products, entitlement };
}

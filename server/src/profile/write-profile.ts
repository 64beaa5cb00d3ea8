import { HANDLE_TAKEN, type ProfileChange } from '@pouch/shared/profile/schemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { keepProduct } from '../products/write-products';
import { withUserLocked } from './with-user-locked';

const handleClash = z.object({ cause: z.object({ constraint: z.literal('users_handle_unique') }) });

export async function writeProfile(context: Context, userId: string, change: ProfileChange) {
  try {
    await withUserLocked(context, userId, async (tx, user) => {
      if (user.handle === null && !(change.handle && change.displayName)) {
        throw new Refusal(409, { code: 'no_profile', message: 'Choose a name and handle first.' });
      }
      if (change.defaultProductId) {
        await keepProduct(tx, userId, change.defaultProductId, 'defaultProductId');
      }
      if (Object.keys(change).length === 0) return;
      await tx.update(users).set(change).where(eq(users.id, userId));
    });
  } catch (error) {
    // The unique index decides a race for one handle.
    throw handleClash.safeParse(error).success ? new Refusal(409, HANDLE_TAKEN) : error;
  }
  context.events.emit('progress-changed', userId);
}

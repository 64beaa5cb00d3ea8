import { randomBytes, randomUUID } from 'node:crypto';
import { toInstant } from '@pouch/shared/days';
import { batchItemSchema, type EntryWrite, MAX_BATCH_ENTRIES } from '@pouch/shared/entries/schemas';
import { users } from '../accounts/tables';
import { entitlements } from '../billing/tables';
import type { Context } from '../context';
import { writeEntries } from '../entries/write-entries';
import { hashToken, openSession } from '../sessions/sessions';

export type UserFields = Partial<typeof users.$inferInsert> & { premium?: boolean };

/** A past entry: its time, and whatever else should differ from a bare one. */
export type PastEntry = Omit<Partial<EntryWrite>, 'loggedAt'> & { loggedAt: number | string };

/** An onboarded, signed-in account, made without going through mail. */
export async function createUser(context: Context, { premium, ...fields }: UserFields = {}) {
  const name = `user_${randomBytes(5).toString('hex')}`;
  const [user] = await context.db
    .insert(users)
    .values({ email: `${name}@example.com`, handle: name, displayName: 'Sam', ...fields })
    .returning();
  if (!user) throw new Error('The user was not stored.');
  if (premium) await context.db.insert(entitlements).values({ userId: user.id, state: 'active' });
  const token = await openSession(context, user.id);

  async function addEntries(entries: PastEntry[]) {
    if (!user) return;
    const caller = { ...user, tokenHash: hashToken(token) };
    for (let start = 0; start < entries.length; start += MAX_BATCH_ENTRIES) {
      const writes = entries.slice(start, start + MAX_BATCH_ENTRIES).map((entry) => {
        const at = toInstant(new Date(entry.loggedAt).getTime());
        const bare = { id: randomUUID(), source: 'app', updatedAt: at };
        return batchItemSchema.parse({ ...bare, ...entry, loggedAt: at });
      });
      for (const result of await writeEntries(context, caller, writes)) {
        if ('error' in result) throw new Error(result.error.message);
      }
    }
  }

  return { id: user.id, email: user.email ?? '', handle: user.handle ?? '', token, addEntries };
}

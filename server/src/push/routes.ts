import { pushTokenSchema } from '@pouch/shared/push/schemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../context';
import { sessions } from '../sessions/tables';
import { pushTokens } from './tables';

export const pushRoutes: Feature = (api, { db }) => {
  api.put(
    '/push-token',
    {
      schema: {
        summary: "Save this phone's push token, taking it from any account that had it",
        body: pushTokenSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      const row = { ...body, userId: caller.id, sessionHash: caller.tokenHash };
      await db.transaction(async (tx) => {
        // The lock puts this before or after a sign-out, and after another save from this phone.
        const [session] = await tx
          .select()
          .from(sessions)
          .where(eq(sessions.tokenHash, caller.tokenHash))
          .for('no key update');
        if (!session) return;
        await tx.delete(pushTokens).where(eq(pushTokens.sessionHash, caller.tokenHash));
        await tx
          .insert(pushTokens)
          .values(row)
          .onConflictDoUpdate({ target: pushTokens.token, set: row });
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/push-token',
    { schema: { summary: "Forget this phone's push token", response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await db.delete(pushTokens).where(eq(pushTokens.sessionHash, caller.tokenHash));
      return reply.code(204).send();
    },
  );
};

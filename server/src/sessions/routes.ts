import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../context';
import { endSessions } from './sessions';
import { sessions } from './tables';

export const sessionRoutes: Feature = (api, context) => {
  api.delete(
    '/sessions/current',
    { schema: { summary: 'Sign this device out', response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await context.db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
      context.events.emit('sessions-ended', caller.id);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions',
    { schema: { summary: 'Sign every device out', response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await endSessions(context, caller.id);
      context.events.emit('sessions-ended', caller.id);
      return reply.status(204).send();
    },
  );
};

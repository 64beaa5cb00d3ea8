import { z } from 'zod';
import type { Feature } from '../context';

const PING = { name: 'ping', text: 'select 1' };

export const healthRoutes: Feature = (api, { database }) => {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Tell whether the server can serve: 503 while its database is down',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await database.run(PING, []);
      return { ok: true };
    },
  );
};

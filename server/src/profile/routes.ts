import { meSchema } from '@pouch/shared/me';
import {
  handleCheckSchema,
  handleSchema,
  type ProfileChange,
  profileChangeSchema,
  profileWriteSchema,
} from '@pouch/shared/profile/schemas';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { readMe } from '../accounts/read-me';
import { users } from '../accounts/tables';
import type { Feature } from '../context';
import { writeProfile } from './write-profile';

const response = { 200: meSchema };

export const profileRoutes: Feature = (api, context) => {
  async function save(userId: string, change: ProfileChange) {
    await writeProfile(context, userId, change);
    return readMe(context, userId);
  }

  api.get('/me', { schema: { summary: 'Read the account', response } }, (request) =>
    readMe(context, request.caller.id),
  );

  api.put(
    '/me',
    {
      schema: {
        summary: 'Create or rewrite the profile; an omitted optional field keeps its value',
        body: profileWriteSchema,
        response,
      },
    },
    ({ caller, body }) => save(caller.id, body),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change fields of the profile', body: profileChangeSchema, response } },
    ({ caller, body }) => save(caller.id, body),
  );

  api.get(
    '/me/handle-check',
    {
      schema: {
        summary: 'Tell whether the user could take a handle',
        querystring: z.object({ handle: handleSchema }),
        response: { 200: handleCheckSchema },
      },
    },
    async ({ caller, query: { handle } }) => {
      const heldByOther = and(eq(users.handle, handle), ne(users.id, caller.id));
      return { handle, available: (await context.db.$count(users, heldByOther)) === 0 };
    },
  );
};

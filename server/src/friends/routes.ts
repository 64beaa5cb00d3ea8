import { circleSchema, searchResultSchema } from '@pouch/shared/friends/schemas';
import { handleSchema } from '@pouch/shared/profile/schemas';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { requirePremium } from '../billing/require-premium';
import type { Feature } from '../context';
import {
  acceptRequest,
  blockUser,
  declineRequest,
  removeFriend,
  sendRequest,
  unblockUser,
} from './changes';
import { readCircle } from './circle';
import { changePair } from './pair';
import { visibleTo } from './relations';

const byHandle = z.object({ handle: handleSchema });

const CHANGES = [
  ['PUT', '/friends/:handle/request', 'Send a friend request', sendRequest],
  ['POST', '/friends/:handle/accept', 'Accept a friend request', acceptRequest],
  ['POST', '/friends/:handle/decline', 'Decline a request, unknown to its sender', declineRequest],
  ['DELETE', '/friends/:handle', 'Remove a friend, or withdraw a request', removeFriend],
  ['PUT', '/blocks/:handle', 'Block a user, which ends any friendship or request', blockUser],
  ['DELETE', '/blocks/:handle', 'Lift your block of a user', unblockUser],
] as const;

export const friendRoutes: Feature = (api, context) => {
  api.addHook('preHandler', requirePremium(context));

  api.get(
    '/friends',
    { schema: { summary: 'List friends, requests and blocks', response: { 200: circleSchema } } },
    ({ caller }) => readCircle(context, caller.id),
  );

  api.get(
    '/people',
    {
      schema: {
        summary: 'Find a user by their whole handle, so that nobody can list who uses the app',
        querystring: byHandle,
        response: { 200: searchResultSchema },
      },
    },
    async ({ caller, query: { handle } }) => {
      const [found] = await context.db
        .select({ displayName: users.displayName })
        .from(users)
        .where(and(eq(users.handle, handle), visibleTo(caller.id)));
      return { person: found ? { handle, ...found } : null };
    },
  );

  for (const [method, url, summary, change] of CHANGES) {
    api.route({
      method,
      url,
      schema: { summary, params: byHandle, response: { 200: circleSchema } },
      async handler({ caller, params }) {
        await changePair(context, caller.id, params.handle, change);
        return readCircle(context, caller.id);
      },
    });
  }
};

import { leaderboardsSchema } from '@pouch/shared/leaderboard/schemas';
import { requirePremium } from '../billing/require-premium';
import type { Feature } from '../context';
import { readMembers } from '../friends/members';
import { leaderboardsOf } from './boards';

export const leaderboardRoutes: Feature = (api, context) => {
  api.get(
    '/leaderboards',
    {
      preHandler: requirePremium(context),
      schema: {
        summary: 'Rank yourself and the friends who appear, for today and for the last 7 days',
        response: { 200: leaderboardsSchema },
      },
    },
    async ({ caller }) => leaderboardsOf(await readMembers(context, caller.id)),
  );
};

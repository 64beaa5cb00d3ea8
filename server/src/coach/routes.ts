import { coachSchema, DAILY_REFRESHES } from '@pouch/shared/coach/schemas';
import { requirePremium } from '../billing/require-premium';
import type { Feature } from '../context';
import { consultCoach } from './consult';

export const coachRoutes: Feature = (api, context) => {
  api.addHook('preHandler', requirePremium(context));

  api.get(
    '/coach',
    { schema: { summary: "Get the day's insights", response: { 200: coachSchema } } },
    ({ caller }) => consultCoach(context, caller, { isRefresh: false }),
  );

  api.post(
    '/coach/refresh',
    {
      schema: {
        summary: `Make the insights anew, at most ${DAILY_REFRESHES} times a day`,
        response: { 200: coachSchema },
      },
    },
    ({ caller }) => consultCoach(context, caller, { isRefresh: true }),
  );
};

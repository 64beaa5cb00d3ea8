import { ENTITLEMENT_STATES } from '@pouch/shared/billing/entitlement';
import { offerListSchema } from '@pouch/shared/billing/offers';
import { meSchema } from '@pouch/shared/me';
import { z } from 'zod';
import { readMe } from '../accounts/read-me';
import type { Feature } from '../context';
import { Refusal } from '../http/refusal';
import { readEntitlement } from './queries';
import { offersFor, purchase, simulate } from './sandbox';

export const billingRoutes: Feature = (api, context) => {
  const { sandboxBilling } = context.config;

  function requireSandbox() {
    if (!sandboxBilling) {
      throw new Refusal(403, { code: 'not_on_sale', message: 'Plans are not on sale.' });
    }
  }

  api.get(
    '/billing/offers',
    {
      schema: {
        summary: 'List the trial and plans that this account can take',
        response: { 200: offerListSchema },
      },
    },
    async ({ caller }) => ({
      offers: sandboxBilling ? offersFor(await readEntitlement(context, caller.id)) : [],
    }),
  );

  api.post(
    '/billing/sandbox/purchase',
    {
      schema: {
        summary: 'Take an offer without paying, where the sandbox is on',
        body: z.object({ offerId: z.string().max(64) }),
        response: { 200: meSchema },
      },
    },
    async ({ caller, body }) => {
      requireSandbox();
      await purchase(context, caller.id, body.offerId);
      return readMe(context, caller.id);
    },
  );

  api.put(
    '/billing/sandbox/state',
    {
      schema: {
        summary: "Set the entitlement's state, where the sandbox is on",
        body: z.object({ state: z.enum(ENTITLEMENT_STATES) }),
        response: { 200: meSchema },
      },
    },
    async ({ caller, body }) => {
      requireSandbox();
      await simulate(context, caller.id, body.state);
      return readMe(context, caller.id);
    },
  );
};

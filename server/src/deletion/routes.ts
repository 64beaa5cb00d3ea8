import { z } from 'zod';
import type { Feature } from '../context';
import { repeatWhileListening } from '../http/repeat';
import { closeAccount } from './close-account';
import { purgeDeletedAccounts } from './purge';

const PURGE_EVERY_MS = 60_000;

export const deletionRoutes: Feature = (api, context) => {
  api.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account and everything in it',
        response: { 204: z.undefined() },
      },
    },
    async ({ caller }, reply) => {
      await closeAccount(context, caller.id);
      return reply.status(204).send();
    },
  );

  repeatWhileListening(api, PURGE_EVERY_MS, () => purgeDeletedAccounts(context));
};

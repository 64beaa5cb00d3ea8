import { meSchema } from '@pouch/shared/me';
import { readMe } from '../accounts/read-me';
import type { Feature } from '../context';

export const profileRoutes: Feature = (api, context) => {
  api.get(
    '/me',
    { schema: { summary: 'Read the account', response: { 200: meSchema } } },
    (request) => readMe(context, request.caller.id),
  );
};

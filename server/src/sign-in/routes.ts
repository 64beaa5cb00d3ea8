import { MINUTE_MS } from '@pouch/shared/days';
import { meSchema } from '@pouch/shared/me';
import {
  addressSchema,
  codeSchema,
  newPasswordSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  secretSchema,
  tokenAnswerSchema,
} from '@pouch/shared/sign-in/schemas';
import { z } from 'zod';
import { readMe } from '../accounts/read-me';
import type { Feature } from '../context';
import { repeatWhileListening } from '../http/repeat';
import { changePassword, signInByCode, signInByPassword } from './by-email';
import { sendCode } from './codes';
import { withDeviceKey } from './device-key';
import { forgetExpired } from './forget-expired';
import { googleRoutes } from './google/routes';
import { identifyVisitor } from './visitor';

const TIDY_EVERY_MS = 15 * MINUTE_MS;

export const signInRoutes: Feature = (api, context) => {
  api.post(
    '/sign-in/send-code',
    {
      config: { public: true },
      schema: {
        summary: 'Email a one-time code',
        body: addressSchema.extend(withDeviceKey),
        response: { 204: z.undefined() },
      },
    },
    async ({ ip, body, log }, reply) => {
      await sendCode(context, await identifyVisitor(context, ip, body), log);
      return reply.status(204).send();
    },
  );

  api.post(
    '/sign-in/code',
    {
      config: { public: true },
      schema: {
        summary: 'Sign in or sign up with a code',
        body: addressSchema.extend({
          code: codeSchema,
          password: newPasswordSchema
            .optional()
            .describe('Becomes the password, and signs every other device out.'),
          googleTicket: secretSchema.optional().describe('Joins a Google identity to the account.'),
          ...withDeviceKey,
        }),
        response: { 200: tokenAnswerSchema },
      },
    },
    async ({ ip, body }) => signInByCode(context, await identifyVisitor(context, ip, body), body),
  );

  api.post(
    '/sign-in/password',
    {
      config: { public: true },
      schema: {
        summary: 'Sign in with a password',
        body: passwordSignInSchema.extend(withDeviceKey),
        response: { 200: tokenAnswerSchema },
      },
    },
    async ({ ip, body }) =>
      signInByPassword(context, await identifyVisitor(context, ip, body), body.password),
  );

  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Set the password with an emailed code, and sign every other device out',
        body: passwordChangeSchema.extend(withDeviceKey),
        response: { 200: meSchema },
      },
    },
    async ({ ip, caller, body }) => {
      const me = await readMe(context, caller.id);
      const visitor = await identifyVisitor(context, ip, { ...body, email: me.email });
      await changePassword(context, caller, visitor, body);
      return { ...me, hasPassword: true };
    },
  );

  googleRoutes(api, context);
  repeatWhileListening(api, TIDY_EVERY_MS, () => forgetExpired(context), {
    firstPauseMs: TIDY_EVERY_MS,
  });
};

import {
  APP_RETURN_ADDRESS,
  GOOGLE_RETURN_PATH,
  googleAnswerSchema,
  secretSchema,
} from '@pouch/shared/sign-in/schemas';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import type { Config } from '../../config/config';
import type { Api, Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { withDeviceKey } from '../device-key';
import { refundTry, spendTry } from '../limits';
import { hashClient } from '../visitor';
import { signInByGoogle } from './identities';
import { CALLBACK_PATH, connectGoogle } from './provider';
import { beginVisit, endVisit, handBack } from './visits';

const expired = () =>
  new Refusal(400, {
    code: 'google_expired',
    message: 'That Google sign-in has expired. Please try again from the app.',
  });

function returnAddresses({ publicUrl, isLocal, port }: Config) {
  const aliases = isLocal ? [`http://localhost:${port}`, `http://127.0.0.1:${port}`] : [];
  const pages = [publicUrl, ...aliases].map((origin) => origin + GOOGLE_RETURN_PATH);
  return [APP_RETURN_ADDRESS, ...pages];
}

const refuseWith = (status: number, log: FastifyBaseLogger) => (error: unknown) => {
  log.warn({ err: error }, 'Google sign-in failed');
  throw new Refusal(status, {
    code: 'google_failed',
    message: 'Google sign-in did not go through. Try again, or continue with email.',
  });
};

export function googleRoutes(api: Api, context: Context) {
  const { config } = context;
  const connection = config.google && connectGoogle(config.google, config.publicUrl);

  function requireGoogle() {
    if (connection) return connection;
    throw new Refusal(409, {
      code: 'google_not_set_up',
      message: 'Google sign-in is not set up on this server. Continue with email instead.',
    });
  }

  api.post(
    '/sign-in/google/start',
    {
      config: { public: true },
      schema: {
        summary: "Get the address of Google's sign-in page",
        body: z.object({
          challenge: secretSchema.describe('SHA-256, in base64url, of a verifier the app keeps.'),
          returnTo: z.string().max(2048),
        }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ ip, body: { challenge, returnTo }, log }) => {
      const google = requireGoogle();
      if (!returnAddresses(config).includes(returnTo)) {
        const message = `Google sign-in works only in the app and at ${config.publicUrl}.`;
        throw new Refusal(400, { code: 'foreign_return_address', message });
      }
      await spendTry(context, 'google', { clientHash: hashClient(context, ip) });
      const visit = await beginVisit(context, challenge, returnTo);
      return { url: await google.signInPage(visit).catch(refuseWith(503, log)) };
    },
  );

  api.get(
    CALLBACK_PATH,
    {
      config: { public: true },
      exposeHeadRoute: false,
      schema: {
        summary: 'Where Google sends the browser, which goes on to the app with a single-use code',
        querystring: z.object({ state: secretSchema.catch('') }).catchall(z.string().max(2048)),
        response: { 302: z.undefined() },
      },
    },
    async ({ query }, reply) => {
      const address = await handBack(context, new URLSearchParams(query));
      if (!address) throw expired();
      return reply.redirect(address);
    },
  );

  api.post(
    '/sign-in/google/finish',
    {
      config: { public: true },
      schema: {
        summary: 'Trade the single-use code and its verifier for a session',
        body: z.object({ code: secretSchema, verifier: secretSchema, ...withDeviceKey }),
        response: { 200: googleAnswerSchema },
      },
    },
    async ({ ip, body, log }) => {
      const google = requireGoogle();
      const visit = await endVisit(context, body.code, body.verifier);
      if (!visit?.callbackQuery) throw expired();
      const identity = await google
        .identify(visit, visit.callbackQuery)
        .catch(refuseWith(400, log));
      await refundTry(context, 'google', { clientHash: hashClient(context, ip) });
      return signInByGoogle(context, identity, body.deviceKey);
    },
  );
}

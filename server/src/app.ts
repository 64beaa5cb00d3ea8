import { EventEmitter } from 'node:events';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Config } from './config/config';
import type { Context } from './context';
import type { Database } from './database/database';
import { features } from './features';
import { answerConnectionError, answerError, answerNotFound, validateWith } from './http/errors';
import { healthRoutes } from './http/health';
import { acceptOnlyJson } from './http/json-body';
import { MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from './http/limits';
import { loggerOptions } from './http/logging';
import { guardTransport } from './http/transport';
import { serveWebApp } from './http/web-app';
import { requireSessions } from './sessions/guard';

interface AppParts {
  config: Config;
  database: Database;
  now?: () => number;
  /** The folder of the browser build, when it is served too. */
  webRoot?: string;
  /** Adds what must see every route or request: the OpenAPI writer, or a test's fault switch. */
  beforeRoutes?: (app: FastifyInstance) => unknown;
}

export async function buildApp({ config, database, now = Date.now, ...parts }: AppParts) {
  const context: Context = { config, database, db: database.orm, now, events: new EventEmitter() };
  const app: FastifyInstance = Fastify({
    https: config.tls ?? null,
    trustProxy: config.trustProxy,
    logger: loggerOptions,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that is already on its way when draining starts is served, not refused.
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerConnectionError,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => validateWith(schema));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  acceptOnlyJson(app);
  await guardTransport(app, config);
  await parts.beforeRoutes?.(app);
  if (parts.webRoot) await serveWebApp(app, parts.webRoot);

  await app.register(async (scope) => {
    const api = scope.withTypeProvider<ZodTypeProvider>();
    // Phones correct their stamps by it.
    api.addHook('onSend', (_request, reply, payload, done) => {
      reply.header('server-time', now());
      done(null, payload);
    });
    requireSessions(api, context);
    for (const feature of [healthRoutes, ...features])
      await api.register(async (own) => feature(own, context));
  });
  return { app, context };
}

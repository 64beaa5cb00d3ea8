import { EventEmitter } from 'node:events';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Config } from './config/config';
import type { Context } from './context';
import type { Database } from './database/database';
import { features } from './features';
import { answerError, validateWith } from './http/errors';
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
  const app = Fastify({ logger: { level: 'warn' } });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => validateWith(schema));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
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
    api.get(
      '/health',
      { config: { public: true }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
      () => ({ ok: true }),
    );
    for (const feature of features) await api.register(async (own) => feature(own, context));
  });
  return { app, context };
}

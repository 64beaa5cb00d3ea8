import type { InjectOptions } from 'fastify';
import { buildApp } from '../app';
import { readConfig } from '../config/config';
import { createFaultSwitch } from './fault-switch';
import { freePort } from './free-port';
import { startInbox } from './inbox';
import { openTestDatabase } from './test-database';
import { createUser, type UserFields } from './test-user';

interface TestServerOptions {
  /** Settings as in production. Pass another server's `databaseUrl` as DATABASE_URL to share it. */
  env?: NodeJS.ProcessEnv;
  webRoot?: string;
}

/** The real server on loopback with a database and inbox of its own, a clock and a fault switch. */
export async function startTestServer({ env = {}, webRoot }: TestServerOptions = {}) {
  const [inbox, store] = await Promise.all([startInbox(), openTestDatabase(env.DATABASE_URL)]);
  const config = readConfig({ PORT: String(await freePort()), SMTP_URL: inbox.url, ...env });
  const faults = createFaultSwitch();
  let fixedTime: number | undefined;
  const now = () => fixedTime ?? Date.now();
  const { app, context } = await buildApp({
    config,
    database: store.database,
    now,
    webRoot,
    beforeRoutes: faults.attach,
  });
  await app.listen({ port: config.port, host: config.host });

  const callerWith =
    (token?: string) => async (method: InjectOptions['method'], url: string, payload?: object) => {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await app.inject({ method, url, payload, headers });
      return {
        status: response.statusCode,
        body: response.body ? response.json<unknown>() : undefined,
      };
    };

  return {
    url: config.publicUrl,
    databaseUrl: store.url,
    app,
    context,
    inbox,
    faults,
    now,
    /** Stops the server's clock at a time, or lets it run again. */
    setTime(time: number | string | undefined) {
      fixedTime = time === undefined ? undefined : new Date(time).getTime();
    },
    call: callerWith(),
    callerWith,
    async signUp(fields?: UserFields) {
      const user = await createUser(context, fields);
      return { ...user, call: callerWith(user.token) };
    },
    async close() {
      app.server.closeAllConnections();
      await Promise.all([app.close(), inbox.close()]);
      await store.database.close();
      if ('drop' in store) await store.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;

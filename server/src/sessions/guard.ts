import type { Api, Context } from '../context';
import { type Caller, createTokenCheck } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route needs a session unless it says this. */
    public?: true;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export function requireSessions(api: Api, context: Context) {
  const checkToken = createTokenCheck(context);
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await checkToken(token ?? '');
  });
}

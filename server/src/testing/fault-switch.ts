import type { FastifyInstance } from 'fastify';

export type Fault = 'timeout' | 'server-error' | 'unauthorized' | 'captive-portal';

/** Makes the real server misbehave on its API routes, so that tests need no second upsert. */
export function createFaultSwitch() {
  let fault: Fault | undefined;
  return {
    set(next: Fault | undefined) {
      fault = next;
    },
    attach: (app: FastifyInstance) => {
      app.addHook('onRequest', async ({ routeOptions, headers }, reply) => {
        const isApiCall = routeOptions.schema?.response && !headers.accept?.includes('text/html');
        if (!fault || !isApiCall) return;
        switch (fault) {
          case 'timeout':
            return reply.hijack();
          case 'server-error':
            return reply.status(503).send({ code: 'unavailable', message: 'Try again soon.' });
          case 'unauthorized':
            return reply
              .status(401)
              .send({ code: 'unauthorized', message: 'Please sign in again.' });
          case 'captive-portal':
            return reply.status(401).type('text/html').send('<h1>Sign in to this network</h1>');
        }
      });
    },
  };
}

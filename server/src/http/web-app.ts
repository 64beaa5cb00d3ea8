import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the browser build. A page load gets the app even where an API route has the same path. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, { root, wildcard: false });
  app.addHook('onRequest', async (request, reply) => {
    const isPageLoad = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (isPageLoad && !request.routeOptions.config.public) return reply.sendFile('index.html');
  });
}

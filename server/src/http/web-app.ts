import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { wantsPage } from './wants-page';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Public routes, such as Google's return, are visited by browsers on purpose. */
const isPageLoad = (request: FastifyRequest) =>
  wantsPage(request) && !request.routeOptions.config.public;

// The page names the hashed files, and is the same size in every release: it is always sent whole.
const sendPage = (reply: FastifyReply) =>
  reply.sendFile('index.html', { etag: false, lastModified: false });

/** Serves the browser build. A page load gets the app even where an API route has the same path. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    // Fonts lie under a folder named .pnpm.
    serveDotFiles: true,
    dotfiles: 'allow',
    globIgnore: ['.inputs', '**/*.br'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      if (path.includes('index.html')) return;
      const lasting = HASHED_NAME.test(path);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get('/', { schema: { hide: true } }, (_request, reply) => sendPage(reply));
  app.addHook('onRequest', (request, reply, done) => {
    if (isPageLoad(request)) sendPage(reply);
    else done();
  });
}

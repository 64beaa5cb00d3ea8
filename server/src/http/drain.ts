import type { FastifyInstance } from 'fastify';

// Docker kills a container 10 s after SIGTERM.
const GRACE_MS = 8_000;

/** Stops listening, lets the requests in flight finish, and cuts off whatever outstays the grace. */
export async function drain(app: FastifyInstance) {
  // A kept-alive connection that is busy now would otherwise stay open after its answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

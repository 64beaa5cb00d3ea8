import type { FastifyRequest } from 'fastify';

/** Whether a browser is opening this address, as opposed to a program calling it. */
export const wantsPage = ({ method, headers }: FastifyRequest) =>
  method === 'GET' && headers.authorization === undefined && headers.accept?.includes('text/html');

import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { codeOf, isOutage, rootCause } from '../database/failures';

/** An error without its message, which can quote a query's values or an address. */
export function describeError(error: unknown) {
  const cause = rootCause(error);
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  return {
    type: cause instanceof Error ? cause.constructor.name : typeof cause,
    message: codeOf(error),
    // An outage fails many requests, and where each was says nothing.
    stack: isOutage(error) ? '' : (stack.match(/^ +at .*$/gm) ?? []).join('\n'),
  };
}

/** A log line names a route and a kind of error, never a URL, header, body or caller. */
export const loggerOptions: FastifyServerOptions['logger'] = {
  level: 'warn',
  serializers: {
    err: describeError,
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
  },
  hooks: {
    logMethod([subject, text], write) {
      const fields = subject instanceof Error ? { err: subject } : subject;
      // Fastify quotes the URL in one of its warnings.
      if (typeof fields === 'string') return write.call(this, fields.replace(/ in the "\/.*/, '?'));
      // Fastify and its plugins use an error's message as the line's.
      const error = fields instanceof Object && 'err' in fields ? fields.err : undefined;
      const quotesError = error instanceof Error && text === error.message;
      write.call(this, fields, text === undefined || quotesError ? 'failed' : text);
    },
  },
};

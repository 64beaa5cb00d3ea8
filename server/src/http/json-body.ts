import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

const notJson = () =>
  new Refusal(400, { code: 'invalid_input', message: 'The body is not valid JSON.' });

/** JSON is the only body. An empty one counts as none, since many clients label every request. */
export function acceptOnlyJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null);
      void parseJson(request, text, (error, body) => (error ? done(notJson()) : done(null, body)));
    },
  );
}

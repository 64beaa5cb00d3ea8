import { writeFile } from 'node:fs/promises';
import swagger, { type SwaggerTransform, type SwaggerTransformObject } from '@fastify/swagger';
import { problemSchema } from '@pouch/shared/errors';
import { drizzle } from 'drizzle-orm/node-postgres';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';
import { buildApp } from '../app';
import { readConfig } from '../config/config';

const describeRoute: SwaggerTransform = ({ schema, ...document }) =>
  jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      ...(document.route.config?.public && { security: [] }),
      response: { ...(schema.response as object), default: problemSchema },
    },
  });

/** Every named schema is emitted as an input and as an output. This keeps those in use. */
const keepUsedSchemas: SwaggerTransformObject = (input) => {
  const document = jsonSchemaTransformObject(input) as OpenAPIV3_1.Document;
  const all = document.components?.schemas ?? {};
  const namesIn = (part: unknown) =>
    JSON.stringify(part).match(/(?<=#\/components\/schemas\/)\w+/g);
  const used = new Set(namesIn(document.paths));
  for (const name of used) namesIn(all[name])?.forEach((inner) => used.add(inner));
  const schemas = Object.fromEntries(Object.entries(all).filter(([name]) => used.has(name)));
  return { ...document, components: { ...document.components, schemas } };
};

// Describing the routes needs no database, and the server never listens.
const { app } = await buildApp({
  config: readConfig({}),
  database: {
    orm: drizzle.mock({ casing: 'snake_case' }),
    run: () => Promise.resolve([]),
    listen: () => Promise.resolve(),
    close: () => Promise.resolve(),
  },
  beforeRoutes: (root) =>
    root.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Pouch Tracker API', version: '1' },
        components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        security: [{ session: [] }],
      },
      transform: describeRoute,
      transformObject: keepUsedSchemas,
    }),
});
await app.ready();
await writeFile(process.argv[2] ?? 'openapi.yaml', app.swagger({ yaml: true }));
await app.close();

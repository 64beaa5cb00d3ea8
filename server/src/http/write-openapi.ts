import { writeFile } from 'node:fs/promises';
import swagger from '@fastify/swagger';
import { drizzle } from 'drizzle-orm/node-postgres';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { buildApp } from '../app';
import { readConfig } from '../config/config';

const unused = () => Promise.resolve([]);

// Describing the routes needs no database, and the server never listens.
const { app } = await buildApp({
  config: readConfig({}),
  database: {
    orm: drizzle.mock({ casing: 'snake_case' }),
    run: unused,
    listen: () => Promise.resolve(),
    close: () => Promise.resolve(),
  },
  beforeRoutes: (root) =>
    root.register(swagger, {
      openapi: { openapi: '3.1.0', info: { title: 'Pouch Tracker API', version: '1' } },
      transform: jsonSchemaTransform,
      transformObject: jsonSchemaTransformObject,
    }),
});
await app.ready();
await writeFile(process.argv[2] ?? 'openapi.yaml', app.swagger({ yaml: true }));
await app.close();

import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { isLoopback } from '@pouch/shared/hosts';
import { z } from 'zod';
import { databaseUrlSchema } from './database-url';

const PORT_RULE = 'must be a whole number up to 65535.';

/** A web address that also passes a test of ours. */
const addressWhere = (passes: (url: URL) => boolean, error: string) =>
  z.string().refine((text) => URL.canParse(text) && passes(new URL(text)), error);

const fileContents = z.string().transform((path, check) => {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    check.addIssue('must be the path of a PEM file that this user can read.');
    return z.NEVER;
  }
});

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0')),
  z.enum(['loopback', 'uniquelocal']),
]);

export const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: addressWhere(
    ({ protocol, href, origin }) => /^https?:$/.test(protocol) && href === `${origin}/`,
    'must be an address without a path, such as https://pouch.example.com.',
  ).optional(),
  DATA_DIR: z
    .string()
    .overwrite((path) => resolve(path))
    .default(() => join(homedir(), '.pouch-tracker')),
  DATABASE_URL: databaseUrlSchema.optional(),
  SMTP_URL: addressWhere(
    ({ protocol, hostname }) => /^smtps?:$/.test(protocol) && hostname !== '',
    'must look like smtp://user:password@host:587 or smtps://user:password@host:465.',
  ).optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/, 'must hold an address, as in "Pouch Tracker <no-reply@example.com>".')
    .optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: addressWhere(
    ({ protocol, hostname }) =>
      protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname)),
    'must be an https:// address.',
  ).default('https://accounts.google.com'),
  TLS_CERT: fileContents.optional(),
  TLS_KEY: fileContents.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((each) => each.trim()))
    .refine(
      (list) => list.every((each) => proxyAddress.safeParse(each).success),
      'must name the proxy: addresses or ranges with commas between, as in 127.0.0.1,10.0.0.0/24.',
    )
    .optional(),
  BILLING: z.literal('sandbox', 'can only be "sandbox", or unset.').optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

import { createSecureContext } from 'node:tls';
import { isLoopback } from '@pouch/shared/hosts';
import { OperatorError } from '../operator-error';
import { type Environment, environmentSchema } from './environment';

const PAIRS = [
  ['TLS_CERT', 'TLS_KEY'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
] as const;

const listed = (heading: string, problems: string[]) =>
  new OperatorError([heading, ...problems].join('\n  - '));

function parse(variables: NodeJS.ProcessEnv): Environment {
  // Compose passes a variable that is not set as an empty one.
  const given = Object.entries(variables).map(([name, text]) => [name, text?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw listed('These settings need a change:', problems);
  }
  for (const [one, other] of PAIRS) {
    if (!env[one] !== !env[other]) throw new OperatorError(`Set ${one} and ${other} together.`);
  }
  return env;
}

function tlsOptions({ TLS_CERT: cert, TLS_KEY: key }: Environment) {
  if (!cert || !key) return undefined;
  const options = { cert, key, minVersion: 'TLSv1.2' } as const;
  try {
    createSecureContext(options);
  } catch {
    throw new OperatorError('TLS_CERT and TLS_KEY must be a certificate and its own key, in PEM.');
  }
  return options;
}

function checkPublic(env: Environment) {
  const missing = [
    !/^https:/i.test(env.PUBLIC_URL ?? '') && 'Set PUBLIC_URL to its https:// address.',
    !(env.TLS_CERT ?? env.TRUST_PROXY) &&
      'Set TLS_CERT and TLS_KEY to serve HTTPS, or name a proxy that serves it in TRUST_PROXY.',
    !env.DATABASE_URL && 'Set DATABASE_URL to a PostgreSQL database.',
    !env.SMTP_URL && 'Set SMTP_URL to the mail server that sends sign-in codes.',
  ].filter((problem) => problem !== false);
  if (missing.length === 0) return;
  throw listed('HOST or PUBLIC_URL is not loopback, so this server is public. First:', missing);
}

/** Reads the settings, or throws an OperatorError that lists what to change. */
export function readConfig(variables: NodeJS.ProcessEnv) {
  const env = parse(variables);
  const tls = tlsOptions(env);
  const ownHost = ['127.0.0.1', '::1'].includes(env.HOST) ? 'localhost' : env.HOST;
  const isLocal =
    isLoopback(env.HOST) && (!env.PUBLIC_URL || isLoopback(new URL(env.PUBLIC_URL).hostname));
  if (!isLocal) checkPublic(env);
  if (isLocal && env.TRUST_PROXY) {
    throw new OperatorError(
      'A local server refuses forwarded requests. To use TRUST_PROXY, set PUBLIC_URL to an address that is not loopback.',
    );
  }
  const publicUrl = new URL(env.PUBLIC_URL ?? `${tls ? 'https' : 'http'}://${ownHost}:${env.PORT}`);
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = env;
  return {
    isLocal,
    port: env.PORT,
    host: env.HOST,
    publicUrl: publicUrl.origin,
    tls,
    trustProxy: env.TRUST_PROXY,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Pouch Tracker <no-reply@${publicUrl.hostname}>`,
    google:
      clientId && clientSecret ? { clientId, clientSecret, issuer: env.GOOGLE_ISSUER } : undefined,
    sandboxBilling: isLocal || env.BILLING === 'sandbox',
  };
}

export type Config = ReturnType<typeof readConfig>;

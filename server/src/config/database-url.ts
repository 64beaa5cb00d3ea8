import { isLoopback } from '@pouch/shared/hosts';
import { z } from 'zod';

const EXAMPLE = 'must look like postgres://user:password@host:5432/database.';
const UNVERIFIED_MODES = ['disable', 'no-verify'];

/** A PostgreSQL URL, which gains verified TLS unless it names loopback or a Unix socket. */
export const databaseUrlSchema = z
  .string()
  // libpq allows a user without a host, which the URL standard does not.
  .overwrite((text) => text.replace('@/', '@localhost/'))
  .pipe(z.url({ protocol: /^postgres(ql)?$/, error: EXAMPLE }))
  .transform((text, check) => {
    const url = new URL(text);
    url.hostname ||= 'localhost';
    const options = url.searchParams;
    const host = options.getAll('host').at(-1) || url.hostname;
    if (isLoopback(host) || /^(\/|%2f)/i.test(host)) return url.href;
    if (UNVERIFIED_MODES.includes(options.get('sslmode') ?? '')) {
      check.addIssue(
        'names another machine, so TLS must be verified. Remove its sslmode, and give a private authority as sslrootcert=<file>.',
      );
    }
    options.set('sslmode', 'verify-full');
    return url.href;
  });

import { hash, verify } from '@node-rs/argon2';

// OWASP's minimum for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const slowHash = (secret: string) => hash(secret, COST);

/** Does the same work with no stored hash, so that the time taken tells nothing. */
export async function matchesHash(stored: string | null | undefined, secret: string) {
  if (stored) return verify(stored, secret);
  await slowHash(secret);
  return false;
}

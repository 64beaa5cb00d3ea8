/** A full batch of entries is about a fifth of this. */
export const MAX_BODY_BYTES = 1024 * 1024;
export const REQUEST_TIMEOUT_MS = 60_000;
/** For each address on each public server, with room for many phones behind one carrier address. */
export const MAX_REQUESTS_A_MINUTE = 6_000;

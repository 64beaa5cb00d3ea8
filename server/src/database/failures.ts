// Lost connection, refused login, no such database, conflict to retry, out of resources, not
// accepting connections, shutting down, and a standby that has not taken over yet.
const OUTAGE_STATE = /^(08[0-9]{3}|28...|3D000|40001|40P01|53...|55000|57...|25006)$/;
const NETWORK_CODE = /^(ECONN[A-Z]+|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)$/;
// pg gives its own errors no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable|connect ENOENT)/;

/** The driver's error, which Drizzle wraps. */
export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause instanceof Error ? rootCause(error.cause) : error;

/** The SQLSTATE or system code behind an error, or an empty string. */
export function codeOf(error: unknown): string {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

/** Whether the database was out of reach, so that the same request may work a little later. */
export function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return false;
  const code = codeOf(cause);
  return OUTAGE_STATE.test(code) || NETWORK_CODE.test(code) || DRIVER_MESSAGE.test(cause.message);
}

export const isMissingReference = (error: unknown) => codeOf(error) === '23503';

import type { Problem } from '@pouch/shared/errors';

/** Thrown to answer with a status and a message for the user. Any other error is our fault. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export const accountDeleted = () =>
  new Refusal(401, { code: 'account_deleted', message: 'This account has been deleted.' });

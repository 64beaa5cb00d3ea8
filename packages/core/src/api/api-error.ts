import type { Problem } from '@pouch/shared/errors';

/** A refusal by the server or by a rule on the phone. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  /** `status` is 0 when no answer came from our server. */
  constructor(
    readonly problem: Problem,
    readonly status = 0,
  ) {
    super(problem.message);
    this.code = problem.code;
    this.field = problem.field;
  }
}

export const unreachable = () =>
  new ApiError({
    code: 'unreachable',
    message: 'This needs a connection. Check yours and try again.',
  });

export const isUnreachable = (error: unknown) =>
  error instanceof ApiError && error.code === 'unreachable';

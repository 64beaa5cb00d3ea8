import { z } from 'zod';

/** The body of every refusal. `message` is fit to show; `field` names the input at fault. */
export const problemSchema = z
  .object({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;

export function problemOf({ issues: [issue] }: z.ZodError): Problem {
  const field = issue?.path.join('.');
  const message = issue?.message ?? 'The input is not valid.';
  if (!field) return { code: 'invalid_input', message };
  // Our own messages are whole sentences; zod's need the field's name to make sense.
  const named = message.endsWith('.') ? message : `${field}: ${message}`;
  return { code: 'invalid_input', message: named, field };
}

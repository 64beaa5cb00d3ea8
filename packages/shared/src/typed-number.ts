import { z } from 'zod';

/** A number field's text, with a decimal point or comma. Anything else is NaN, which schemas refuse. */
export function readNumber(text: string): number {
  const plain = text.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** Lets a form's text field share the schema that the server holds the number to. */
export const typed = <Output>(schema: z.ZodType<Output, number>) =>
  z.string().transform(readNumber).pipe(schema);

export function wholeNumber(label: string, min: number, max: number) {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

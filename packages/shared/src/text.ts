import { z } from 'zod';

// PostgreSQL refuses NUL, a lone surrogate is not UTF-8, and direction overrides can disguise text.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

/** One line of typed text, with its spaces tidied. `max` counts characters, not UTF-16 units. */
export const lineOfText = (label: string, max: number) =>
  z
    .string(`${label} must be text.`)
    .overwrite((text) => text.normalize().replace(/\s+/g, ' ').trim())
    .refine(
      (text) => Array.from(text).length <= max,
      `${label} can have at most ${max} characters.`,
    )
    .refine((text) => !UNPRINTABLE.test(text), `${label} has a character that cannot be shown.`);

export const idSchema = z.uuid('The id must be a UUID.').toLowerCase();

import { z } from 'zod';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const lengthOf = (text: string) => Array.from(text).length;

// Copying from a page or a message often brings invisible format characters along.
const INVISIBLE = /\p{Cf}/gu;

export const emailSchema = z
  .string('Enter your email address.')
  .overwrite((text) => text.replace(INVISIBLE, '').trim().toLowerCase())
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, {
    error: `An email address can have at most ${MAX_EMAIL_LENGTH} characters.`,
    abort: true,
  })
  .regex(z.regexes.email, 'Enter an email address like name@example.com.');

/** Keeps the digits of `123 456`, `123-456` or `Code: １２３４５６`. */
export const digitsOf = (text: string) => text.normalize('NFKC').replace(/\D/g, '');

const NOT_A_CODE = `Enter the ${CODE_DIGITS} digits from the email.`;

export const codeSchema = z.string(NOT_A_CODE).overwrite(digitsOf).length(CODE_DIGITS, NOT_A_CODE);

// Keyboards encode "é" in two ways. Nothing else about a password is changed.
const passwordText = z
  .string('Enter a password.')
  .normalize()
  .refine(
    (text) => lengthOf(text) <= MAX_PASSWORD_LENGTH,
    `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

const passwordSchema = passwordText.min(1, 'Enter your password.');

export const newPasswordSchema = passwordText.refine(
  (text) => lengthOf(text) >= MIN_PASSWORD_LENGTH,
  `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** A random value that the app or the server made, in characters that are safe in a URL. */
export const secretSchema = z.string().regex(/^[\w-]{43,128}$/);

export const addressSchema = z.object({ email: emailSchema });
export const passwordSignInSchema = addressSchema.extend({ password: passwordSchema });
export const passwordChangeSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export const tokenAnswerSchema = z.object({ token: z.string() });

export const googleAnswerSchema = tokenAnswerSchema.or(
  z
    .object({ email: z.string(), googleTicket: z.string() })
    .describe('Google does not vouch for this address. Sign in to it by code, with the ticket.'),
);

/** Where Google sign-in returns to: this path of the browser build, or of the app's scheme. */
export const GOOGLE_RETURN_PATH = '/google';
export const APP_RETURN_ADDRESS = `pouchtracker:/${GOOGLE_RETURN_PATH}`;

import { isLoopback } from '@pouch/shared/hosts';
import { CODE_MINUTES, MIN_PASSWORD_LENGTH } from '@pouch/shared/sign-in/schemas';
import type { TextFieldProps } from '~/components/ui/text-field';
import { serverUrl } from '~/lib/environment';

// React Native turns `autoComplete` into iOS's text content type and Android's autofill hint.

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const emailField = {
  ...verbatim,
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextFieldProps;

/** The address beside a password, which password managers file it under. */
export const usernameField = { ...emailField, autoComplete: 'username' } satisfies TextFieldProps;

export const passwordField = {
  ...verbatim,
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
} satisfies TextFieldProps;

export const newPasswordField = {
  ...passwordField,
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
} satisfies TextFieldProps;

const whereToLook = isLoopback(new URL(serverUrl).hostname)
  ? 'A local server prints it in its terminal.'
  : 'Look in your spam folder.';

export const codeField = {
  label: 'Code',
  hint: `It works for ${CODE_MINUTES} minutes. No email? ${whereToLook}`,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies TextFieldProps;

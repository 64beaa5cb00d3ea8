import { dictionary } from '@zxcvbn-ts/language-common';
import { Refusal } from '../http/refusal';

const COMMON = new Set(dictionary.passwords);

// The list leaves out runs and repeats, which its own library finds by pattern.
const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];
const RUNS_BOTH_WAYS = RUNS.flatMap((run) => [run, Array.from(run).reverse().join('')]);
const SHORT_REPEAT = /^(.{1,4})\1+$/su;
const APP_NAME = /^(nicotine|pouch(es)?|tracker|\s)+[\d!.]*$/;

export function refuseCommonPassword(password: string, email: string) {
  const text = password.toLowerCase();
  const isCommon =
    COMMON.has(text) ||
    SHORT_REPEAT.test(text) ||
    APP_NAME.test(text) ||
    RUNS_BOTH_WAYS.some((run) => run.includes(text)) ||
    [email, email.split('@')[0]].includes(text);
  if (!isCommon) return;
  throw new Refusal(400, {
    code: 'common_password',
    field: 'password',
    message: 'That password is too easy to guess. Try a few unrelated words.',
  });
}

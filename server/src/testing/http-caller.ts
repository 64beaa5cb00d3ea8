import { randomUUID } from 'node:crypto';
import { tokenAnswerSchema } from '@pouch/shared/sign-in/schemas';

/** Calls a server in another process over real HTTP. */
export function callerAt(url: string, token?: string) {
  return async (method: string, path: string, body?: object) => {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token ?? ''}` },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: JSON.parse((await response.text()) || 'null') as unknown,
    };
  };
}

type Call = ReturnType<typeof callerAt>;

export async function signInByCode(
  call: Call,
  email: string,
  readCode: () => Promise<string | undefined> | string | undefined,
) {
  await call('POST', '/sign-in/send-code', { email });
  const { body } = await call('POST', '/sign-in/code', { email, code: await readCode() });
  return tokenAnswerSchema.parse(body).token;
}

export async function putNewEntry(call: Call) {
  const id = randomUUID();
  const now = new Date().toISOString();
  const entry = { loggedAt: now, updatedAt: now, source: 'app' };
  return { id, ...(await call('PUT', `/log-entries/${id}`, entry)) };
}

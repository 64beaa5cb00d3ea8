import { beatsServer } from '@pouch/shared/entries/rules';
import type { Entry } from '@pouch/shared/entries/schemas';
import type { Problem } from '@pouch/shared/errors';
import type { LocalEntry } from '../entries/local-entry';

/**
 * Adopts the server's version, whether pulled or sent back as an answer, unless the phone holds
 * one that beats it. So an entry that was edited while its request was out stays pending.
 */
export function merge(server: Entry, local: LocalEntry | undefined): LocalEntry | undefined {
  const serverUpdatedAt = server.updatedAt;
  if (local && beatsServer(local, server)) {
    return { ...local, createdAt: server.createdAt, serverUpdatedAt };
  }
  if (local?.syncState === 'synced' && !beatsServer(server, local)) return undefined;
  return {
    ...server,
    syncState: 'synced',
    failureCode: null,
    failureMessage: null,
    serverUpdatedAt,
  };
}

export function markRefused(
  sent: Entry,
  { code, message }: Problem,
  local: LocalEntry | undefined,
) {
  if (local?.updatedAt !== sent.updatedAt) return undefined;
  return { ...local, syncState: 'failed' as const, failureCode: code, failureMessage: message };
}

import { normalizeIP } from '@fastify/rate-limit';
import type { Context } from '../context';
import { hashToken } from '../sessions/sessions';
import { findDevice } from './known-devices';

/** Somebody who is trying to prove that an address is theirs. */
export interface Visitor {
  email: string;
  addressHash: string;
  deviceKey: string | undefined;
  /** A known device has a code and limits of its own. Strangers all share the empty holder. */
  holder: string;
  /** Undefined where the limits per client do not apply. */
  clientHash: string | undefined;
}

/** A local server's only client is its developer. An IPv6 client is its whole /64. */
export const hashClient = ({ config }: Context, ip: string) =>
  config.isLocal ? undefined : hashToken(normalizeIP(ip));

export async function identifyVisitor(
  context: Context,
  ip: string,
  { email, deviceKey }: { email: string; deviceKey?: string },
): Promise<Visitor> {
  const device = await findDevice(context, email, deviceKey);
  return {
    email,
    addressHash: hashToken(email),
    deviceKey,
    holder: device ?? '',
    clientHash: hashClient(context, ip),
  };
}

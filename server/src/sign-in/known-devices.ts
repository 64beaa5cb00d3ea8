import { DAY_MS } from '@pouch/shared/days';
import { and, desc, eq, gt, notInArray } from 'drizzle-orm';
import type { Context } from '../context';
import { hashToken } from '../sessions/sessions';
import { knownDevices } from './tables';

const REMEMBERED_MS = 365 * DAY_MS;
const MAX_DEVICES = 10;

// With the address mixed in, two accounts on one phone cannot be matched in the database.
const hashDevice = (email: string, deviceKey: string) => hashToken(`${deviceKey} ${email}`);

/** The device's hash, if it has signed in to this address before. */
export async function findDevice({ db, now }: Context, email: string, deviceKey?: string) {
  if (!deviceKey) return undefined;
  const [device] = await db
    .select()
    .from(knownDevices)
    .where(
      and(
        eq(knownDevices.deviceHash, hashDevice(email, deviceKey)),
        gt(knownDevices.expiresAt, new Date(now())),
      ),
    );
  return device?.deviceHash;
}

export async function rememberDevice(
  { db, now }: Context,
  user: { id: string; email: string },
  deviceKey?: string,
) {
  if (!deviceKey) return;
  const device = { userId: user.id, expiresAt: new Date(now() + REMEMBERED_MS) };
  await db
    .insert(knownDevices)
    .values({ ...device, deviceHash: hashDevice(user.email, deviceKey) })
    .onConflictDoUpdate({ target: knownDevices.deviceHash, set: device });

  const ofUser = eq(knownDevices.userId, user.id);
  const latest = db
    .select({ deviceHash: knownDevices.deviceHash })
    .from(knownDevices)
    .where(ofUser)
    .orderBy(desc(knownDevices.expiresAt))
    .limit(MAX_DEVICES);
  await db.delete(knownDevices).where(and(ofUser, notInArray(knownDevices.deviceHash, latest)));
}

export async function forgetDevices({ db }: Context, userId: string) {
  await db.delete(knownDevices).where(eq(knownDevices.userId, userId));
}

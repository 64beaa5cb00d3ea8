import type { AccountService } from '../account';
import { createClient } from '../client';
import { createTestDevice, type TestDeviceOptions } from './test-device';

interface TestPhoneOptions extends Omit<TestDeviceOptions, 'timezone'> {
  services?: AccountService[];
  timezone?: string;
}

/** The real client on a test device, on the server's clock, signed in and synced if given a user. */
export async function openTestPhone(
  server: { url: string; now: () => number },
  user?: { token: string },
  { services, timezone = 'UTC', ...options }: TestPhoneOptions = {},
) {
  const parts = createTestDevice({ serverUrl: server.url, now: server.now, ...options });
  parts.state.timezone = timezone;
  let client = createClient(parts.device, services);
  const phone = {
    ...parts,
    get client() {
      return client;
    },
    get session() {
      return client.session.getState();
    },
    get account() {
      const session = client.session.getState();
      if (session.status !== 'signed-in') throw new Error(`The phone is ${session.status}.`);
      return session.account;
    },
    async signIn({ token }: { token: string }) {
      await client.signIn(token);
      await phone.account.refresh();
    },
    /** Ends the process and launches again on the same storage. */
    async restart() {
      client.stop();
      client = createClient(parts.device, services);
      await client.start();
    },
  };
  await client.start();
  if (user) await phone.signIn(user);
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof openTestPhone>>;

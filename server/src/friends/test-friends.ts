import type { TestUser } from '../testing/test-server';

export async function befriend(requester: TestUser, addressee: TestUser) {
  await requester.call('PUT', `/friends/${addressee.handle}/request`);
  const { status } = await addressee.call('POST', `/friends/${requester.handle}/accept`);
  if (status !== 200) throw new Error(`Accepting was answered with ${status}.`);
}

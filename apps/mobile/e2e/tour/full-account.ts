import { createSampleAccount } from '@pouch/server/demo/sample-account';
import { befriend } from '@pouch/server/friends/test-friends';
import type { TestServer } from '@pouch/server/testing/test-server';
import { localDay, MINUTE_MS } from '@pouch/shared/days';

/** The sample account, with every kind of friend, and notes on one of its products. */
export async function createFullAccount(server: TestServer) {
  const { email, password } = await createSampleAccount(server.context, 'UTC');
  const { token } = (await server.call('POST', '/sign-in/password', { email, password })).body;
  const call = server.callerWith(token);
  const { profile, products } = (await call('GET', '/me')).body;
  const user = { email, call, handle: profile.handle };
  // Other tests on this server count the ratings of ZYN Cool Mint.
  const ratings = `/ratings/${products.find(({ name }) => name === 'Citrus').id}`;

  const person = (displayName: string, shows = true) =>
    server.signUp({
      displayName,
      premium: true,
      shareWithFriends: shows,
      showOnLeaderboard: shows,
      lastSyncedAt: new Date(),
    });

  const sharer = await person('Alexandra Maria Lindqvist-Okonkwo');
  await sharer.call('POST', '/goals', { target: 8, startDate: localDay(Date.now(), 'UTC') });
  await sharer.addEntries([{ loggedAt: Date.now() - MINUTE_MS }]);
  await sharer.call('PUT', ratings, { stars: 4, note: 'Mild, and the flavour lasts an hour.' });
  for (const friend of [sharer, await person('Jo'), await person('Kim', false)]) {
    await befriend(user, friend);
  }

  const stranger = await person('Robin');
  await stranger.call('PUT', ratings, { stars: 2, note: 'Too dry for me.' });
  await stranger.call('PUT', `/friends/${user.handle}/request`);
  await call('PUT', `/friends/${(await person('Noor')).handle}/request`);
  await call('PUT', `/blocks/${(await person('Max')).handle}`);
  return user;
}

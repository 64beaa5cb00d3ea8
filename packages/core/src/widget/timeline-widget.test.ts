import { randomUUID } from 'node:crypto';
import { startTestServer } from '@pouch/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';
import { timelineWidget } from './timeline-widget';

let server, user, phone, timeline, isInForeground;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  timeline = [];
  isInForeground = true;
  const widget = {
    updateSnapshot: (props) => (timeline = [{ props }]),
    getTimeline: async () => structuredClone(timeline),
    updateTimeline: (entries) => (timeline = entries),
  };
  user = await server.signUp();
  phone = await openTestPhone(server, user, {
    services: [timelineWidget(widget, () => isInForeground)],
  });
});

function tap(position, userId = user.id) {
  const { props } = timeline[position];
  const { frozen } = props.account;
  props.taps = [{ id: randomUUID(), userId, at: server.now(), timezone: 'UTC', frozen }];
}
const onServer = async () => (await user.call('GET', '/log-entries/changes')).body.entries;

test('taps are taken in once, though the app dies before it clears them', async () => {
  tap(0);
  tap(3);
  isInForeground = false;
  await phone.account.refresh();
  const [undone] = await onServer();
  await phone.account.logbook.remove(undone.id);
  await phone.restart();
  isInForeground = true;
  await phone.account.refresh();
  expect((await onServer()).map(({ deletedAt }) => deletedAt !== null)).toEqual([false, true]);
  expect(timeline.flatMap(({ props }) => props.taps ?? [])).toEqual([]);
});

test("signing out first takes in the account's own taps, and no other's", async () => {
  tap(0);
  tap(1, randomUUID());
  phone.state.isOnline = false;
  await phone.client.signOut();
  expect(timeline).toEqual([{ props: {} }]);
  phone.state.isOnline = true;
  await phone.signIn(user);
  expect(await onServer()).toMatchObject([{ source: 'widget' }]);
});

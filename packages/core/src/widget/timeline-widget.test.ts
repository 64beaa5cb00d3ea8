import { randomUUID } from 'node:crypto';
import { startTestServer } from '@pouch/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';
import { timelineWidget } from './timeline-widget';

let server, user, phone, timeline, isInForeground, afterRead;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  timeline = [];
  isInForeground = true;
  afterRead = undefined;
  const widget = {
    updateSnapshot: (props) => (timeline = [{ props }]),
    async getTimeline() {
      const copy = structuredClone(timeline);
      afterRead?.();
      return copy;
    },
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

test('a tap that lands while the app is taking others in is not overwritten', async () => {
  tap(0);
  afterRead = () => {
    afterRead = undefined;
    tap(1);
  };
  await phone.account.refresh();
  expect(await onServer()).toHaveLength(2);
  expect(timeline[0].props.account.count).toBe(2);
});

test('a tap stays in the widget until the phone can store it', async () => {
  tap(0);
  phone.file.pragma('query_only = on');
  await phone.account.refresh();
  expect(timeline[0].props.taps).toHaveLength(1);
  phone.file.pragma('query_only = off');
  await phone.account.refresh();
  expect(await onServer()).toHaveLength(1);
});

test('deleting the account empties the widget, taps included', async () => {
  tap(0);
  await phone.client.forgetDeletedAccount();
  expect(timeline).toEqual([{ props: {} }]);
});

test('a phone that has lost its token keeps the taps for the next sign-in', async () => {
  tap(0);
  phone.secrets.clear();
  await phone.restart();
  expect([phone.session, timeline]).toEqual([
    { status: 'signed-out', reason: 'refused' },
    [{ props: {} }],
  ]);
  await phone.signIn(user);
  expect(await onServer()).toMatchObject([{ source: 'widget' }]);
});

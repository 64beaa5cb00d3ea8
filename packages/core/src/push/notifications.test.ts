import { pushTokens } from '@pouch/server/push/tables';
import { startTestServer } from '@pouch/server/testing/test-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestDevice } from '../testing/test-device';
import { openTestPhone } from '../testing/test-phone';
import { createLocalPush } from './local-push';
import { milestoneMessages } from './milestone-messages';
import { createNotifications } from './notifications';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function phoneThatAnswers(permission) {
  server.setTime('2026-09-16T12:00Z');
  const user = await server.signUp();
  const push = createLocalPush(createTestDevice({}).device, async () => permission);
  const show = vi.fn();
  const notifications = createNotifications({ push, platform: 'ios', show });
  const services = [notifications.service, milestoneMessages(push.fire, () => true)];
  const phone = await openTestPhone(server, user, { services });
  await user.call('POST', '/goals', { target: 5, startDate: '2026-09-16' });
  await notifications.turn(phone.account, true);
  server.setTime('2026-09-17T12:00Z');
  await phone.account.refresh();
  const rows = await server.context.db.select().from(pushTokens);
  return { phone, push, show, notifications, saved: rows.filter((row) => row.userId === user.id) };
}

test('the token is saved on the server, and a milestone is told once', async () => {
  const { phone, push, show, saved } = await phoneThatAnswers('granted');
  expect(saved).toMatchObject([{ token: await push.getToken(), platform: 'ios' }]);
  await phone.restart();
  await phone.account.refresh();
  expect(show.mock.calls).toMatchObject([[{ title: 'Milestone reached' }]]);
});

test('after a refusal nothing is saved or shown, and the app goes on', async () => {
  const { phone, show, notifications, saved } = await phoneThatAnswers('denied');
  expect([notifications.status.getState(), saved, show.mock.calls]).toEqual(['refused', [], []]);
  expect(phone.account.sync.status.getState().trouble).toBeNull();
});

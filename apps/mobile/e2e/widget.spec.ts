import { HOUR_MS, MINUTE_MS } from '@pouch/shared/days';
import { colors } from '@pouch/shared/design/tokens';
import { expect, test } from './support/fixtures';
import { entriesOnServer, openHome, signUpWithProduct, todayCount } from './support/home';
import { phoneWithWidget } from './widgets/widget-phone';

const MIDNIGHT_IN_CHICAGO = Date.parse('2026-09-16T05:00:00Z');

const expectCount = (phone, count) =>
  expect.poll(() => phone.widget.texts().slice(1)).toEqual([String(count), '+1']);

for (const platform of ['ios', 'android']) {
  test(`acceptance 4: with the app closed, +1 on the ${platform} widget logs a pouch`, async ({
    page,
    server,
  }) => {
    const user = await signUpWithProduct(server);
    const { product } = user;
    const phone = await phoneWithWidget(platform, server, user);
    await expectCount(phone, 0);
    phone.closeApp();

    phone.state.isOnline = false;
    await phone.widget.tap();
    await expectCount(phone, 1);
    expect(phone.widget.stored()).not.toContain(user.token);
    await user.call('PUT', `/products/${product.id}/price`, {
      pricePerCan: '8',
      pouchesPerCan: 20,
    });

    const logged = { source: 'widget', productId: product.id, unitCost: '0.300000' };
    const account = await phone.openApp();
    await expect
      .poll(() => account.today.getState().entries)
      .toMatchObject([{ ...logged, strengthMg: product.strengthMg, syncState: 'pending' }]);
    phone.state.isOnline = true;
    await account.refresh();
    expect(await entriesOnServer(user)).toMatchObject([logged]);
    await expectCount(phone, 1);
    phone.closeApp();

    // A browser has no widget to read, so the screens get the entry through the server.
    await openHome(page, server, user);
    await expect(todayCount(page)).toHaveText('1');
    await expect(page.getByTestId('entry')).toContainText('widget');
  });

  test(`the ${platform} widget starts again at midnight, and shows nothing after signing out`, async ({
    server,
  }) => {
    server.setTime(MIDNIGHT_IN_CHICAGO - HOUR_MS);
    const user = await server.signUp({ timezone: 'America/Chicago' });
    await user.addEntries(Array.from({ length: 11 }, () => ({ loggedAt: server.now() })));
    const phone = await phoneWithWidget(platform, server, user, 'America/Chicago');
    await expectCount(phone, 11);
    phone.closeApp();
    await phone.widget.tap();
    await expectCount(phone, 12);

    for (const daysLater of [0, 40]) {
      server.setTime(MIDNIGHT_IN_CHICAGO + daysLater * 24 * HOUR_MS + MINUTE_MS);
      await phone.widget.midnightAlarm?.();
      await expectCount(phone, 0);
      await phone.widget.tap();
      await expectCount(phone, 1);
    }

    await phone.openApp();
    const tapped = (await entriesOnServer(user)).filter(({ source }) => source === 'widget');
    expect(tapped.map(({ day }) => day).sort()).toEqual(['2026-09-15', '2026-09-16', '2026-10-26']);

    await phone.client.signOut();
    await expect.poll(() => phone.widget.texts()).toEqual(['QUICK LOG', 'Open the app to log']);
    expect(phone.widget.stored()).not.toContain(user.id);
  });
}

test('a tap that Android repeats after killing the app is logged once', async ({ server }) => {
  const user = await server.signUp();
  const phone = await phoneWithWidget('android', server, user);
  await expectCount(phone, 0);
  phone.closeApp();
  await phone.widget.tap();
  await phone.widget.repeatLastEvent();
  await phone.widget.tap();
  await expectCount(phone, 2);
  expect(await entriesOnServer(user)).toHaveLength(2);
});

test('the iOS widget counts days in a pinned zone, and keeps to the design tokens', async ({
  server,
}) => {
  server.setTime(MIDNIGHT_IN_CHICAGO - HOUR_MS);
  const user = await server.signUp({ timezone: 'America/Chicago', timezonePinned: true });
  const phone = await phoneWithWidget('ios', server, user, 'Europe/Stockholm');
  phone.closeApp();
  phone.widget.tap();
  phone.widget.tap();
  await phone.openApp();
  const logged = { day: '2026-09-15', timezone: 'America/Chicago', productId: null };
  expect(await entriesOnServer(user)).toMatchObject([logged, logged]);
  expect(Object.values(colors)).toEqual(
    expect.arrayContaining(phone.widget.stored().match(/#[\da-f]{6}/g)),
  );
});

import { createClient } from '@pouch/core/client';
import { createTestDevice } from '@pouch/core/testing/test-device';
import { androidHomeScreen } from './android-home-screen';
import { iosHomeScreen } from './ios-home-screen';

const HOME_SCREENS = { ios: iosHomeScreen, android: androidHomeScreen };

/** A signed-in phone with the widget placed. The app's core runs in Node against the real server. */
export async function phoneWithWidget(platform, server, user, timezone = 'UTC') {
  const { device, state } = createTestDevice({ serverUrl: server.url, now: server.now });
  state.timezone = timezone;
  const phone = {
    state,
    timezone,
    now: device.now,
    isAppOpen: false,
    newClient: () => createClient(device, [phone.widget.service]),
    async openApp() {
      phone.isAppOpen = true;
      phone.client = phone.newClient();
      const account = await phone.client.start();
      await account?.refresh();
      return account;
    },
    closeApp() {
      phone.isAppOpen = false;
      phone.client.stop();
    },
  };
  phone.widget = await HOME_SCREENS[platform](phone);
  await phone.openApp();
  await phone.client.signIn(user.token);
  await (await phone.client.start()).refresh();
  return phone;
}

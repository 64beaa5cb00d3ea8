import { createClient } from '@pouch/core/client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { device } from './device';
import { watchEnvironment } from './environment';
import { services } from './services';

/** One for the whole runtime: the screens, the background task and the Android widget share it. */
export const client = createClient(device, services);

function catchUp(isReady: boolean) {
  const session = client.session.getState();
  if (!isReady) return;
  if (session.status === 'signed-in') void session.account.refresh();
  // iOS refuses the keychain to an app that it starts before the phone's first unlock.
  if (session.status === 'unavailable') void client.start();
}

watchEnvironment();
focusManager.subscribe(catchUp);
onlineManager.subscribe(catchUp);

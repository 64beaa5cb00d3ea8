import 'expo-router/entry';
import { defineBackgroundSync } from '~/lib/background-sync';
import { client } from '~/lib/client';
import { acceptBothZoneNames } from '~/lib/zone-names';
import { quickLog } from '~/widgets/quick-log';

acceptBothZoneNames();

// Routes load only once a screen opens, so work that runs without one is registered here.
defineBackgroundSync(client);
quickLog.listen?.(client);

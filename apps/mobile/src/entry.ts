import 'expo-router/entry';
import { defineBackgroundSync } from '~/lib/background-sync';
import { client } from '~/lib/client';
import { quickLog } from '~/widgets/quick-log';

// Routes load only once a screen opens, so work that runs without one is registered here.
defineBackgroundSync(client);
quickLog.listen?.(client);

import { billingRoutes } from './billing/routes';
import { coachRoutes } from './coach/routes';
import type { Feature } from './context';
import { deletionRoutes } from './deletion/routes';
import { entryRoutes } from './entries/routes';
import { friendRoutes } from './friends/routes';
import { goalRoutes } from './goals/routes';
import { leaderboardRoutes } from './leaderboard/routes';
import { productRoutes } from './products/routes';
import { profileRoutes } from './profile/routes';
import { pushRoutes } from './push/routes';
import { ratingRoutes } from './ratings/routes';
import { realtimeRoutes } from './realtime/routes';
import { sessionRoutes } from './sessions/routes';
import { signInRoutes } from './sign-in/routes';

export const features: Feature[] = [
  signInRoutes,
  sessionRoutes,
  profileRoutes,
  deletionRoutes,
  entryRoutes,
  productRoutes,
  goalRoutes,
  pushRoutes,
  billingRoutes,
  friendRoutes,
  leaderboardRoutes,
  realtimeRoutes,
  ratingRoutes,
  coachRoutes,
];

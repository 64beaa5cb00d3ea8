import type { Feature } from '../context';

export const leaderboardRoutes: Feature = () => undefined;

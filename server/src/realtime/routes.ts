import type { Feature } from '../context';

export const realtimeRoutes: Feature = () => undefined;

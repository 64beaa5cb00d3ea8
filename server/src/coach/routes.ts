import type { Feature } from '../context';

export const coachRoutes: Feature = () => undefined;

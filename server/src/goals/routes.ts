import type { Feature } from '../context';

export const goalRoutes: Feature = () => undefined;

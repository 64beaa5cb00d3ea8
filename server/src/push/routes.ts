import type { Feature } from '../context';

export const pushRoutes: Feature = () => undefined;

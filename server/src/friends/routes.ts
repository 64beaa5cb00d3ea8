import type { Feature } from '../context';

export const friendRoutes: Feature = () => undefined;

import type { Feature } from '../context';

export const sessionRoutes: Feature = () => undefined;

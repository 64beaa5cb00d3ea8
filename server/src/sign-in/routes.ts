import type { Feature } from '../context';

export const signInRoutes: Feature = () => undefined;

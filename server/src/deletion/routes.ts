import type { Feature } from '../context';

export const deletionRoutes: Feature = () => undefined;

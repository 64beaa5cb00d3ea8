import type { Feature } from '../context';

export const ratingRoutes: Feature = () => undefined;

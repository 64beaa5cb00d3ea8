import type { Feature } from '../context';

export const productRoutes: Feature = () => undefined;

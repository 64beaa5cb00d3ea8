import type { Feature } from '../context';

export const billingRoutes: Feature = () => undefined;

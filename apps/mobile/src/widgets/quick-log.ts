import type { PlatformWidget } from './platform-widget';

/** A browser has no widget. */
export const quickLog: PlatformWidget = {};

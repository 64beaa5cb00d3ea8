import { numeric, timestamp } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const money = () => numeric({ precision: 13, scale: 6 });
export const milligrams = () => numeric({ precision: 5, scale: 2, mode: 'number' });

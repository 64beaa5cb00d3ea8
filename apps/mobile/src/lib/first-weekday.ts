import { getCalendars } from 'expo-localization';

/** 0 is Sunday, as in date-fns. */
export const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;

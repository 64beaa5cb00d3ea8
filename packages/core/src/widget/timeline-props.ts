import { addDays, timeOn, timezoneSchema } from '@pouch/shared/days';
import { entrySchema } from '@pouch/shared/entries/schemas';
import { z } from 'zod';
import type { Tap } from '../entries/logbook';
import type { WidgetState } from './widget-state';

/** iOS redraws at each of these midnights. After the last one it redraws when it sees fit. */
const DAYS_AHEAD = 14;
/** The widget has no secure randomness, so it ends a random id with the time of the tap. */
const ID_TIME_DIGITS = 12;

const storedTapSchema = z.object({
  id: z.string(),
  userId: z.string(),
  at: z.number(),
  timezone: z.string(),
  frozen: z.string(),
});

const frozenSchema = entrySchema.pick({
  productId: true,
  strengthMg: true,
  unitCost: true,
  currency: true,
});

/** Stored as a property list, which has no null: leave a field out instead. */
export interface TimelineProps {
  /** Absent when nobody is signed in. */
  account?: {
    userId: string;
    /** The count on the day of `countedAt`, without `taps`. */
    count: number;
    countedAt: number;
    pinnedZone?: string;
    idPrefix: string;
    /** The default product's frozen fields as JSON, which the widget only copies. */
    frozen: string;
  };
  taps?: z.infer<typeof storedTapSchema>[];
}

export interface TimelineEntry {
  date: Date;
  props: TimelineProps;
}

export function timelineOf(state: WidgetState, randomId: string): TimelineEntry[] {
  const { userId, count, at, day, timezone } = state;
  const account = {
    userId,
    count,
    countedAt: at,
    ...(state.isZonePinned && { pinnedZone: timezone }),
    idPrefix: randomId.slice(0, -ID_TIME_DIGITS),
    frozen: JSON.stringify(state.frozen),
  };
  const midnights = Array.from({ length: DAYS_AHEAD }, (_, index) =>
    timeOn(addDays(day, index + 1), timezone),
  );
  return [at, ...midnights].map((time) => ({ date: new Date(time), props: { account } }));
}

/** A tap is stored with the timeline entry that was showing, so any of them may hold some. */
export const tapsIn = (timeline: TimelineEntry[], userId: string, usualZone: string): Tap[] =>
  timeline
    .flatMap(({ props }) => props.taps ?? [])
    .flatMap((stored) => storedTapSchema.safeParse(stored).data ?? [])
    .filter((tap) => tap.userId === userId)
    .map(({ id, at, timezone, frozen }) => ({
      id,
      at,
      timezone: timezoneSchema.safeParse(timezone).data ?? usualZone,
      ...frozenSchema.parse(JSON.parse(frozen)),
    }));

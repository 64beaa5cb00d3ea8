import type { AccountService } from '../account';
import { newEntryId } from '../entries/entry-id';
import { createTurns } from '../storage/turns';
import { tapsIn, type TimelineEntry, timelineOf, type TimelineProps } from './timeline-props';
import { followWidgetState, readWidgetState } from './widget-state';

export interface Timeline {
  updateSnapshot: (props: TimelineProps) => void;
  getTimeline: () => Promise<TimelineEntry[]>;
  /** Replaces every entry, with no lock against the widget's own writes. */
  updateTimeline: (entries: TimelineEntry[]) => void;
}

/**
 * The app's side of the iOS widget, which runs in another process and keeps taps in its timeline.
 * A tap leaves the timeline only after its entry is committed, and a repeat is known by its id.
 */
export function timelineWidget(widget: Timeline, isInForeground: () => boolean): AccountService {
  return {
    open(account) {
      const takeTurn = createTurns();
      let isOpen = true;
      let written = '';

      const readTaps = async () =>
        tapsIn(await widget.getTimeline(), account.id, account.today.getState().timezone);

      async function exchange(): Promise<void> {
        const taps = await readTaps();
        await account.logbook.takeIn(taps);
        const state = await readWidgetState(account);
        const summary = JSON.stringify({ ...state, at: undefined });
        if (taps.length === 0 && summary === written) return;
        if ((await readTaps()).length > taps.length) return exchange();
        // Nobody can tap the widget while the app covers it, so only then is a rewrite safe.
        if (!isOpen || !isInForeground()) return;
        widget.updateTimeline(timelineOf(state, newEntryId(account.device.randomBytes)));
        written = summary;
      }

      const collect = () => takeTurn(exchange);
      const stopFollowing = followWidgetState(account, collect);
      return {
        collect,
        stop() {
          isOpen = false;
          stopFollowing();
        },
      };
    },

    clear: () => widget.updateSnapshot({}),
  };
}

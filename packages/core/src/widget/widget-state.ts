import { localDay } from '@pouch/shared/days';
import type { Account } from '../account';
import { defaultProductOf, freezeProduct } from '../entries/frozen-fields';

/** What a widget shows, and what a tap on it freezes. It never includes the token. */
export async function readWidgetState({ id, device, me, today, history }: Account) {
  const at = device.now();
  const { timezone } = today.getState();
  const day = localDay(at, timezone);
  // Not from `today`, which trails a commit and also counts entries that may yet fail to save.
  const [total] = await history.dayTotals({ from: day, to: day });
  const known = me.getState();
  return {
    userId: id,
    at,
    day,
    count: total?.count ?? 0,
    timezone,
    isZonePinned: known.profile?.timezonePinned ?? false,
    frozen: freezeProduct(known, defaultProductOf(known)),
  };
}

export type WidgetState = Awaited<ReturnType<typeof readWidgetState>>;

/** Calls `redraw` now and whenever that state may have changed. Returns a function that stops. */
export function followWidgetState({ me, today }: Account, redraw: () => Promise<void>) {
  // The entries are safe whatever happens to the widget, and the next change draws it again.
  const tryRedraw = () => void redraw().catch(() => undefined);
  const subscriptions = [me.subscribe(tryRedraw), today.subscribe(tryRedraw)];
  tryRedraw();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

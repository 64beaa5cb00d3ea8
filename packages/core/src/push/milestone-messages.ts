import type { Me } from '@pouch/shared/me';
import type { AccountService } from '../account';
import { milestoneMessage } from './messages';
import type { Notify } from './push';

const TOLD_KEY = 'milestones-told';

const milestonesOf = ({ goals }: Me) =>
  goals.flatMap(({ id, milestones }) => milestones.map(({ kind }) => ({ kind, key: id + kind })));

/** Tells of each new milestone once. One that a background sync finds waits until the app is opened. */
export const milestoneMessages = (
  notify: Notify,
  isInForeground: () => boolean,
): AccountService => ({
  open({ me, device: { cache } }) {
    function markAllTold() {
      const keys = milestonesOf(me.getState()).map(({ key }) => key);
      cache.setItem(TOLD_KEY, keys.join());
    }

    function tell() {
      const told = new Set(cache.getItem(TOLD_KEY)?.split(','));
      const fresh = milestonesOf(me.getState()).filter(({ key }) => !told.has(key));
      if (fresh.length === 0 || !isInForeground()) return;
      markAllTold();
      notify(milestoneMessage(fresh.map(({ kind }) => kind)));
    }

    // What the account reached before it came to this phone is not news.
    if (cache.getItem(TOLD_KEY) === null) markAllTold();
    return { collect: () => Promise.resolve(tell()), stop: me.subscribe(tell) };
  },
});

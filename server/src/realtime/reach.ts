import { and, inArray, or } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import type { Notice } from './notices';
import type { View } from './view';

const includesAnyOf = (wanted: string[]) => {
  const set = new Set(wanted);
  return (ids: string[]) => ids.some((id) => set.has(id));
};

/** Gives the test of whether a notice about other users may have changed a view. */
export async function reachOf({ db }: Context, { event, userIds }: Notice) {
  const hasNamed = includesAnyOf(userIds);
  if (event === 'account-deleted') {
    return (view: View) => hasNamed(view.friendIds) || hasNamed(view.contactIds);
  }
  if (event !== 'progress-changed') return () => false;

  // A friend who was private and still is must not cause a new look. Whatever else had changed
  // since the last one, such as the date, would be announced at the moment when they log.
  const shown = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), or(users.shareWithFriends, users.showOnLeaderboard)));
  const hasShown = includesAnyOf(shown.map(({ id }) => id));
  return (view: View) => hasNamed(view.shownIds) || hasShown(view.friendIds);
}

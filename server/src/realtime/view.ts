import { createHash } from 'node:crypto';
import type { Person } from '@pouch/shared/friends/schemas';
import type { RealtimeMessage } from '@pouch/shared/realtime/protocol';
import type { Context } from '../context';
import { circleOf, personOf, readContacts } from '../friends/circle';
import { readMembers } from '../friends/members';
import { leaderboardsOf } from '../leaderboard/boards';

/** What the server remembers of the answers that a user would get, to tell when they change. */
export interface View {
  circleDigest: string;
  boardsDigest: string;
  /** The friends who share or appear. */
  shownIds: string[];
  friendIds: string[];
  /** Those on the lists of requests and blocks. */
  contactIds: string[];
  requesters: Map<string, Person>;
}

const digestOf = (answer: object) =>
  createHash('sha256').update(JSON.stringify(answer)).digest('base64');

export async function readView(context: Context, userId: string): Promise<View> {
  const [members, contacts] = await Promise.all([
    readMembers(context, userId),
    readContacts(context, userId),
  ]);
  const friends = members.filter(({ isYou }) => !isYou);
  const shown = friends.filter(({ shares, appears }) => shares || appears);
  const incoming = contacts.filter(({ list }) => list === 'incoming');
  return {
    circleDigest: digestOf(circleOf(members, contacts)),
    boardsDigest: digestOf(leaderboardsOf(members)),
    shownIds: shown.map(({ id }) => id),
    friendIds: friends.map(({ id }) => id),
    contactIds: contacts.map(({ id }) => id),
    requesters: new Map(incoming.map((contact) => [contact.id, personOf(contact)])),
  };
}

/**
 * Messages come only from a difference between two views, so they can tell no more than the HTTP
 * answers do. A message for each write would let a friend count the pouches of someone who shows
 * only a rank.
 */
export function messagesBetween(before: View | undefined, after: View): RealtimeMessage[] {
  if (!before) return [{ type: 'ready' }];
  const messages: RealtimeMessage[] = [];
  if (after.circleDigest !== before.circleDigest) messages.push({ type: 'friends-changed' });
  if (after.boardsDigest !== before.boardsDigest) messages.push({ type: 'leaderboard-changed' });
  for (const [id, from] of after.requesters) {
    if (!before.requesters.has(id)) messages.push({ type: 'friend-request', from });
  }
  return messages;
}

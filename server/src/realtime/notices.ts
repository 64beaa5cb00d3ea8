import { parseFrame } from '@pouch/shared/realtime/protocol';
import { z } from 'zod';
import type { Context } from '../context';
import type { Statement } from '../database/database';

const CHANNEL = 'pouch_realtime';
/** A payload must stay under 8,000 bytes, and each id takes 39. */
const IDS_PER_NOTICE = 200;

const noticeSchema = z.object({
  event: z.enum(['sessions-ended', 'account-deleted', 'friends-changed', 'progress-changed']),
  userIds: z.array(z.uuid()),
});

/** One server's word to all of them, itself included, that an event happened to these users. */
export type Notice = z.infer<typeof noticeSchema>;

const PUBLISH: Statement = {
  name: 'publish_notices',
  text: `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`,
};

function payloadsOf(event: Notice['event'], userIds: string[]) {
  return Array.from({ length: Math.ceil(userIds.length / IDS_PER_NOTICE) }, (_, page) => {
    const start = page * IDS_PER_NOTICE;
    return JSON.stringify({ event, userIds: userIds.slice(start, start + IDS_PER_NOTICE) });
  });
}

/**
 * Gathers this server's events, and gives the function that publishes them in one statement.
 * NOTIFY takes a lock on the whole database at commit, so it must stay out of the writes themselves.
 */
export function gatherNotices({ database, events }: Context) {
  const outbox = noticeSchema.shape.event.options.map((event) => {
    const userIds = new Set<string>();
    events.on(event, (userId: string) => userIds.add(userId));
    return { event, userIds };
  });

  return async function publish() {
    const taken = outbox.map((box) => ({ box, userIds: [...box.userIds] }));
    const payloads = taken.flatMap(({ box, userIds }) => payloadsOf(box.event, userIds));
    if (payloads.length === 0) return;
    for (const box of outbox) box.userIds.clear();
    try {
      await database.run(PUBLISH, [payloads]);
    } catch (error) {
      for (const { box, userIds } of taken) for (const id of userIds) box.userIds.add(id);
      throw error;
    }
  };
}

/** `onGap` is called when notices may have been missed, as after a restart of the database. */
export function hearNotices(
  { database }: Context,
  onNotice: (notice: Notice) => void,
  onGap: () => void,
) {
  function onPayload(payload: string) {
    const notice = parseFrame(noticeSchema, payload);
    if (notice) onNotice(notice);
  }
  return database.listen(CHANNEL, onPayload, onGap);
}

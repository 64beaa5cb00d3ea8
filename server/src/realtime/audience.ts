import type { RealtimeMessage } from '@pouch/shared/realtime/protocol';
import type { Context } from '../context';
import type { Notice } from './notices';
import { reachOf } from './reach';
import { messagesBetween, readView, type View } from './view';

export interface Viewer {
  userId: string;
  send: (message: RealtimeMessage) => void;
}

/**
 * Keeps each viewer's view up to date and sends what changed. It reads one view at a time, so under
 * load messages come later and merge, and requests keep the database's other connections.
 */
export function createAudience(context: Context) {
  const views = new Map<Viewer, View | undefined>();
  const stale = new Set<Viewer>();
  const heard: Notice[] = [];
  let round: Promise<void> | undefined;

  async function markStale(notice: Notice) {
    const touches = await reachOf(context, notice);
    const named = new Set(notice.userIds);
    for (const [viewer, view] of views) {
      if (named.has(viewer.userId) || (view && touches(view))) stale.add(viewer);
    }
  }

  async function refresh(viewer: Viewer) {
    const view = await readView(context, viewer.userId);
    if (!views.has(viewer)) return;
    for (const message of messagesBetween(views.get(viewer), view)) viewer.send(message);
    views.set(viewer, view);
  }

  // Whatever fails stays queued for the next call.
  async function work() {
    while (heard.length > 0 || stale.size > 0) {
      for (const notice of [...heard]) {
        await markStale(notice);
        heard.shift();
      }
      for (const viewer of [...stale]) {
        stale.delete(viewer);
        if (!views.has(viewer)) continue;
        await refresh(viewer).catch((error: unknown) => {
          stale.add(viewer);
          throw error;
        });
      }
    }
  }

  return {
    add(viewer: Viewer) {
      views.set(viewer, undefined);
      stale.add(viewer);
    },
    remove: (viewer: Viewer) => void views.delete(viewer),
    hear(notice: Notice) {
      if (views.size > 0) heard.push(notice);
    },
    markAllStale() {
      for (const viewer of views.keys()) stale.add(viewer);
    },
    catchUp: () => (round ??= work().finally(() => (round = undefined))),
  };
}

export type Audience = ReturnType<typeof createAudience>;

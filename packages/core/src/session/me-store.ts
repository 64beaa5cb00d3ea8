import { timezoneSchema } from '@pouch/shared/days';
import { type Me, meSchema } from '@pouch/shared/me';
import type { Product } from '@pouch/shared/products/schemas';
import { createStore } from 'zustand/vanilla';
import { answer, type Api } from '../api/api';
import type { Device } from '../device';
import { findProduct } from '../entries/frozen-fields';
import { saveMe } from '../storage/account-records';
import type { Database } from '../storage/database';

/** The phone's lasting copy of the profile, goals, products and entitlement. */
export function createMeStore(device: Device, api: Api, database: Database, stored: Me) {
  const store = createStore<Me>(() => stored);
  let writes = 0;

  async function keep(me: Me) {
    if (JSON.stringify(me) === JSON.stringify(store.getState())) return;
    store.setState(me, true);
    await saveMe(database, me);
  }

  function timezone() {
    const { profile } = store.getState();
    const own = device.timezone();
    const wanted = profile?.timezonePinned ? [profile.timezone, own] : [own, profile?.timezone];
    // A phone may report a bare offset, and an old one may not know the profile's zone.
    return wanted.flatMap((name) => timezoneSchema.safeParse(name).data ?? [])[0] ?? 'UTC';
  }

  async function adopt(write: Promise<{ data?: Me }>) {
    const me = await answer(write, meSchema);
    writes += 1;
    await keep(me);
    return me;
  }

  async function refresh() {
    const writesBefore = writes;
    const me = await answer(api.GET('/me'), meSchema);
    // A write that was answered meanwhile may be newer than this read.
    if (writes === writesBefore) await keep(me);
    if (me.profile && !me.profile.timezonePinned && me.profile.timezone !== timezone()) {
      await adopt(api.PATCH('/me', { body: { timezone: timezone() } }));
    }
  }

  /** Lets an entry show its product's name before the server has heard of it. */
  function keepProduct(product: Product) {
    const me = store.getState();
    if (findProduct(me, product.id)) return;
    const products = [...me.products, { ...product, price: null }];
    // If this fails the entry's own write fails too, and that is what the user is told.
    keep({ ...me, products }).catch(() => undefined);
  }

  return { store, timezone, adopt, refresh, keepProduct };
}

import { defaultProductOf, findProduct } from '@pouch/core/entries/frozen-fields';
import type { LocalEntry } from '@pouch/core/entries/local-entry';
import { clockTime, type Day, MINUTE_MS, timeOn, zoneOf } from '@pouch/shared/days';
import type { Product } from '@pouch/shared/products/schemas';
import { typedStrengthSchema } from '@pouch/shared/products/typed-input';
import { z } from 'zod';
import { useAccount, useDay, useMe, useTimezone } from '~/hooks/use-account';
import { useForm } from '~/hooks/use-form';
import { logPouch, saveFailure } from './entry-actions';

export interface EntrySubject {
  entry?: LocalEntry;
  day?: Day;
}

const schema = z.object({
  product: z.custom<Product | null>(),
  strength: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typedStrengthSchema.nullable()),
  /** Null when the day and time fields say when. */
  minutesAgo: z.number().nullable(),
  day: z.iso.date('Choose a day.'),
  time: z.iso.time('Choose a time.'),
});

export const strengthText = (mg: number | null | undefined) => String(mg ?? '');

export function useEntryForm({ entry, day: givenDay }: EntrySubject, onDone: () => void) {
  const account = useAccount();
  const me = useMe();
  const today = useDay();
  const currentZone = useTimezone();
  const timezone = entry ? zoneOf(entry) : currentZone;
  const product: Product | null = entry ? findProduct(me, entry.productId) : defaultProductOf(me);
  const day = entry?.day ?? givenDay ?? today;
  const time = clockTime(entry ? Date.parse(entry.loggedAt) : account.device.now(), timezone);

  function chosenTime({ minutesAgo, ...chosen }: z.infer<typeof schema>) {
    if (minutesAgo === 0) return undefined;
    if (minutesAgo !== null) return account.device.now() - minutesAgo * MINUTE_MS;
    // Untouched fields must not drop the seconds, or move an entry in a repeated hour.
    if (entry && chosen.day === day && chosen.time === time) return undefined;
    return timeOn(chosen.day, timezone, ...chosen.time.split(':').map(Number));
  }

  return useForm({
    schema,
    initialValues: {
      product,
      strength: strengthText((entry ?? product)?.strengthMg),
      minutesAgo: entry || day !== today ? null : 0,
      day,
      time,
    },
    async onSubmit(values) {
      const choices = {
        // An entry may name a product that this phone has not heard of yet.
        product: entry && values.product?.id === product?.id ? undefined : values.product,
        strengthMg: values.strength,
        loggedAt: chosenTime(values),
      };
      try {
        await (entry ? account.logbook.edit(entry.id, choices) : logPouch(account, choices));
      } catch (error) {
        throw saveFailure(error);
      }
      onDone();
    },
  });
}

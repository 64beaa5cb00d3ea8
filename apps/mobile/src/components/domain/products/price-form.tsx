import { findProduct } from '@pouch/core/entries/frozen-fields';
import { unitCostOf } from '@pouch/shared/money';
import type { PriceWrite, Product } from '@pouch/shared/products/schemas';
import { priceText, typedPriceSchema } from '@pouch/shared/products/typed-input';
import { useState } from 'react';
import { z } from 'zod';
import { Column } from '~/components/layout/stack';
import { FormField } from '~/components/patterns/form';
import { RowGroup } from '~/components/patterns/row-group';
import { useMe } from '~/hooks/use-account';
import { useForm } from '~/hooks/use-form';
import { formatPrice } from '~/lib/format';
import { CurrencyRow } from '../settings/currency-row';

type Typed = { pricePerCan: string; pouchesPerCan: string };

/** An empty price means none. */
const optionalPrice = (currency: string) =>
  z
    .custom<Typed>()
    .transform((typed) => (typed.pricePerCan.trim() ? typed : null))
    .pipe(typedPriceSchema(currency).nullable());

export function usePriceForm(product: Product, save: (price: PriceWrite | null) => Promise<void>) {
  const me = useMe();
  const stored = findProduct(me, product.id)?.price;
  const [currency, setCurrency] = useState(stored?.currency ?? me.profile?.currency ?? 'USD');
  const schema = optionalPrice(currency);
  const form = useForm({
    schema,
    initialValues: {
      pricePerCan: stored ? priceText(stored.pricePerCan, stored.currency) : '',
      pouchesPerCan: String(stored?.pouchesPerCan ?? product.pouchesPerCan ?? ''),
    },
    onSubmit: (price) => save(price && { ...price, currency }),
  });
  const price = schema.safeParse(form.values).data;
  const each = price && { amount: unitCostOf(price.pricePerCan, price.pouchesPerCan), currency };
  return { ...form, currency, setCurrency, each };
}

export function PriceFields({ form }: { form: ReturnType<typeof usePriceForm> }) {
  return (
    <Column gap={16}>
      <FormField
        form={form}
        name="pricePerCan"
        label="Price per can"
        suffix={form.currency}
        inputMode="decimal"
        maxLength={30}
        hint={form.each ? `${formatPrice(form.each)} a pouch` : 'Leave it empty for no price.'}
      />
      <FormField form={form} name="pouchesPerCan" label="Pouches per can" inputMode="numeric" />
      <RowGroup>
        <CurrencyRow value={form.currency} onChange={form.setCurrency} />
      </RowGroup>
    </Column>
  );
}

import { savePrice } from '@pouch/core/products/writes';
import { productLabel } from '@pouch/shared/products/label';
import type { Product } from '@pouch/shared/products/schemas';
import { SubmitButton } from '~/components/patterns/submit-button';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { useAccount } from '~/hooks/use-account';
import { useSheetDiscardGuard } from '~/hooks/use-discard-guard';
import { PriceFields, usePriceForm } from './price-form';

type Props = { product: Product | null; onClose: () => void };

/** Open while it has a product. */
export function PriceSheet({ product, onClose }: Props) {
  if (!product) return null;
  return (
    <Sheet open title={productLabel(product)} onClose={onClose}>
      <PriceEditor product={product} onSaved={onClose} />
    </Sheet>
  );
}

function PriceEditor({ product, onSaved }: { product: Product; onSaved: () => void }) {
  const account = useAccount();
  const form = usePriceForm(product, async (price) => {
    await savePrice(account, product.id, price);
    onSaved();
  });
  useSheetDiscardGuard(form);
  return (
    <>
      <Text variant="small" tone="secondary">
        Applies from now on. Pouches you have already logged keep their cost.
      </Text>
      <PriceFields form={form} />
      <SubmitButton form={form} label="Save price" />
    </>
  );
}

import { defaultProductOf } from '@pouch/core/entries/frozen-fields';
import { savePrice } from '@pouch/core/products/writes';
import { goToStep } from '@pouch/core/profile/onboarding';
import { changeProfile } from '@pouch/core/profile/writes';
import { productName } from '@pouch/shared/products/label';
import type { Product } from '@pouch/shared/products/schemas';
import { useState } from 'react';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { SubmitButton } from '~/components/patterns/submit-button';
import { Button } from '~/components/ui/button';
import { useAccount, useMe } from '~/hooks/use-account';
import { formatMg } from '~/lib/format';
import { PriceFields, usePriceForm } from '../products/price-form';
import { ProductChooser } from '../products/product-chooser';
import { StepScreen } from './step-screen';

export function ProductStep() {
  const account = useAccount();
  const [product, setProduct] = useState<Product | null>(defaultProductOf(useMe()));
  if (product) return <PriceStep product={product} onChange={() => setProduct(null)} />;
  return (
    <StepScreen
      step="product"
      title="What do you usually use?"
      line="One tap then logs this product. You can change it at any time."
      footer={
        <Button variant="outline" label="Skip for now" onPress={() => goToStep(account, 'goal')} />
      }
    >
      <ProductChooser onChoose={setProduct} />
    </StepScreen>
  );
}

function PriceStep({ product, onChange }: { product: Product; onChange: () => void }) {
  const account = useAccount();
  const form = usePriceForm(product, async (price) => {
    await changeProfile(account, { defaultProductId: product.id, currency: price?.currency });
    await savePrice(account, product.id, price);
    goToStep(account, 'goal');
  });
  return (
    <StepScreen
      step="product"
      dirty={form.dirty}
      onPrevious={onChange}
      title="What does a can cost?"
      line="With a price, you also see what you spend."
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <RowGroup>
        <ListRow
          title={productName(product)}
          detail={formatMg(product.strengthMg)}
          value="Change"
          onPress={onChange}
        />
      </RowGroup>
      <PriceFields form={form} />
    </StepScreen>
  );
}

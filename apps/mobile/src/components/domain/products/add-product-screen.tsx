import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { useDiscardGuard } from '~/hooks/use-discard-guard';
import { AddProductFields, useAddProductForm } from './add-product-form';

export function AddProductScreen() {
  const [isSaved, setSaved] = useState(false);
  const form = useAddProductForm(() => setSaved(true));
  useDiscardGuard(form, isSaved);
  return (
    <Screen title="Add a product">
      <AddProductFields form={form} />
    </Screen>
  );
}

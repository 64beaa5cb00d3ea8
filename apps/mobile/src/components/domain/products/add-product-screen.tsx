import { Screen } from '~/components/layout/screen';
import { useDiscardGuard } from '~/hooks/use-discard-guard';
import { AddProductFields, useAddProductForm } from './add-product-form';

export function AddProductScreen() {
  const form = useAddProductForm(() => leave());
  const leave: () => void = useDiscardGuard(form.dirty);
  return (
    <Screen title="Add a product">
      <AddProductFields form={form} />
    </Screen>
  );
}

import { addProduct } from '@pouch/core/products/writes';
import { productLabel } from '@pouch/shared/products/label';
import { type Product, suggestionSchema } from '@pouch/shared/products/schemas';
import { typedStrengthSchema } from '@pouch/shared/products/typed-input';
import { Column } from '~/components/layout/stack';
import { FormField } from '~/components/patterns/form';
import { SubmitButton } from '~/components/patterns/submit-button';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { useAccount } from '~/hooks/use-account';
import { useSheetDiscardGuard } from '~/hooks/use-discard-guard';
import { useForm } from '~/hooks/use-form';

const schema = suggestionSchema.extend({ strengthMg: typedStrengthSchema });

export function useAddProductForm(onAdded: (product: Product) => void) {
  const account = useAccount();
  return useForm({
    schema,
    initialValues: { brand: '', name: '', flavour: '', strengthMg: '' },
    async onSubmit(suggestion) {
      const { product, alreadyListed } = await addProduct(account, suggestion);
      const outcome = alreadyListed ? 'was already listed, and is' : 'is';
      showToast(`${productLabel(product)} ${outcome} in My Pouches`);
      onAdded(product);
    },
  });
}

export function AddProductFields({ form }: { form: ReturnType<typeof useAddProductForm> }) {
  return (
    <Column gap={16}>
      <Text variant="small" tone="secondary">
        You can log it straight away. Others see it once it has been approved.
      </Text>
      <FormField
        form={form}
        name="brand"
        label="Brand"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField form={form} name="name" label="Name on the can" autoCapitalize="words" />
      <FormField form={form} name="flavour" label="Flavour (optional)" autoCapitalize="words" />
      <FormField
        form={form}
        name="strengthMg"
        label="Strength per pouch"
        suffix="mg"
        inputMode="decimal"
        hint="European cans often print mg per gram, which is a different figure. 0 is nicotine-free."
      />
      <SubmitButton form={form} label="Add product" />
    </Column>
  );
}

export function AddProductForm({ onAdded }: { onAdded: (product: Product) => void }) {
  const form = useAddProductForm(onAdded);
  useSheetDiscardGuard(form);
  return <AddProductFields form={form} />;
}

import { removeProduct } from '@pouch/core/products/writes';
import { productLabel } from '@pouch/shared/products/label';
import type { Product } from '@pouch/shared/products/schemas';
import { useMutation } from '@tanstack/react-query';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { BlankState } from '~/components/patterns/blank-state';
import { confirm } from '~/components/patterns/confirm';
import { ErrorState } from '~/components/patterns/error-state';
import { List } from '~/components/patterns/list';
import { IconButton } from '~/components/ui/icon-button';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { showErrorToast } from '~/components/ui/toast';
import { useAccount } from '~/hooks/use-account';
import { useProfileChange } from '~/hooks/use-profile-change';
import { formatPouches } from '~/lib/format';
import { messageOf } from '~/lib/message-of';
import { OwnProductCard } from './own-product-card';
import { PriceSheet } from './price-sheet';
import { ProductChooser } from './product-chooser';
import { useProductUsage } from './use-product-usage';

export function PouchesScreen() {
  const { totals, usage } = useProductUsage();
  const { profile, change } = useProfileChange();
  const [pricing, setPricing] = useState<Product | null>(null);
  const [isChoosing, setChoosing] = useState(false);

  const account = useAccount();
  const { mutate: remove } = useMutation({
    mutationFn: ({ id }: Product) => removeProduct(account, id),
    onError: (error) => showErrorToast(messageOf(error)),
  });

  async function askToRemove(product: Product) {
    const title = `Remove ${productLabel(product)}?`;
    const message = 'Its price is forgotten. You can add it again from the catalogue.';
    if (await confirm({ title, message, confirmLabel: 'Remove', danger: true })) remove(product);
  }

  function take(product: Product | null) {
    setChoosing(false);
    setPricing(product);
    if (product && !profile.defaultProductId) change({ defaultProductId: product.id });
  }

  return (
    <Screen
      title="My Pouches"
      scroll={false}
      action={
        <IconButton icon={Plus} label="Add to My Pouches" onPress={() => setChoosing(true)} />
      }
    >
      {totals.isError && <ErrorState error={totals.error} onRetry={totals.refetch} />}
      {usage && (
        <List
          cards
          data={usage.used}
          keyExtractor={({ product }) => product.id}
          renderItem={({ item }) => (
            <OwnProductCard
              {...item}
              isDefault={item.product.id === profile.defaultProductId}
              onEditPrice={() => setPricing(item.product)}
              onRemove={() => void askToRemove(item.product)}
              onMakeDefault={() => change({ defaultProductId: item.product.id })}
            />
          )}
          ListEmptyComponent={
            <BlankState
              icon={Package}
              title="No products yet"
              line="Choose what you use, and each pouch you log is counted here."
              action={{ label: 'Choose a product', onPress: () => setChoosing(true) }}
            />
          }
          ListFooterComponent={
            usage.withoutProduct > 0 ? (
              <Text variant="small" tone="muted" align="center" className="pt-4">
                {formatPouches(usage.withoutProduct)} logged without a product
              </Text>
            ) : null
          }
        />
      )}
      <PriceSheet product={pricing} onClose={() => setPricing(null)} />
      <Sheet tall open={isChoosing} title="Add to My Pouches" onClose={() => setChoosing(false)}>
        <ProductChooser onChoose={take} />
      </Sheet>
    </Screen>
  );
}

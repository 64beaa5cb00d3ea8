import { productLabel } from '@pouch/shared/products/label';
import type { Product } from '@pouch/shared/products/schemas';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '~/components/ui/chip';
import { Field } from '~/components/ui/field';
import { Sheet } from '~/components/ui/sheet';
import { ProductChooser } from '../products/product-chooser';
import { useRecentProducts } from './use-recent-products';

type Props = { value: Product | null; onChange: (product: Product | null) => void };

export function ProductField({ value, onChange }: Props) {
  const recent = useRecentProducts();
  const [isSearching, setSearching] = useState(false);
  const offered = value && !recent.some(({ id }) => id === value.id) ? [value, ...recent] : recent;

  return (
    <Field label="Product">
      <View className="flex-row flex-wrap gap-x-2">
        {offered.map((product) => (
          <Chip
            key={product.id}
            label={productLabel(product)}
            selected={product.id === value?.id}
            onPress={() => onChange(product)}
          />
        ))}
        <Chip label="Find a product" icon={Search} onPress={() => setSearching(true)} />
      </View>
      <Sheet tall open={isSearching} title="Product" onClose={() => setSearching(false)}>
        <ProductChooser
          selectedId={value?.id ?? null}
          onChoose={(product) => {
            setSearching(false);
            onChange(product);
          }}
        />
      </Sheet>
    </Field>
  );
}

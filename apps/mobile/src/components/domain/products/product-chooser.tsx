import { productName } from '@pouch/shared/products/label';
import { MAX_SEARCH_LENGTH, type Product } from '@pouch/shared/products/schemas';
import { matchesSearch } from '@pouch/shared/products/search';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { Column } from '~/components/layout/stack';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { SearchField } from '~/components/patterns/search-field';
import { Button } from '~/components/ui/button';
import { Sheet } from '~/components/ui/sheet';
import { useMe } from '~/hooks/use-account';
import { formatMg } from '~/lib/format';
import { AddProductForm } from './add-product-form';
import { BrandChips, CatalogueMatches } from './catalogue-browser';

type Props = {
  /** Null ticks "No product". Left out, that choice is not offered. */
  selectedId?: string | null;
  onChoose: (product: Product | null) => void;
};

/** The user's own products, which need no connection, and then the catalogue. */
export function ProductChooser({ selectedId, onChoose }: Props) {
  const { products } = useMe();
  const [text, setText] = useState('');
  const [isAdding, setAdding] = useState(false);
  const wanted = text.trim();
  const own = products.filter(matchesSearch(wanted));
  const offersNone = selectedId !== undefined && !wanted;

  const rowOf = (product: Product) => (
    <ListRow
      key={product.id}
      title={productName(product)}
      value={formatMg(product.strengthMg)}
      selected={product.id === selectedId}
      onPress={() => onChoose(product)}
    />
  );

  return (
    <Column gap={16}>
      <SearchField
        label="Search brand, flavour or mg"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      {(own.length > 0 || offersNone) && (
        <Section label="My pouches">
          <RowGroup>
            {own.map(rowOf)}
            {offersNone && (
              <ListRow
                title="No product"
                tone="secondary"
                selected={selectedId === null}
                onPress={() => onChoose(null)}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {wanted ? (
        <CatalogueMatches text={wanted} shown={own} rowOf={rowOf} />
      ) : (
        <BrandChips onChoose={(brand) => setText(`${brand} `)} />
      )}
      <Button variant="outline" icon={Plus} label="Add a product" onPress={() => setAdding(true)} />
      <Sheet open={isAdding} title="Add a product" onClose={() => setAdding(false)}>
        <AddProductForm
          onAdded={(product) => {
            setAdding(false);
            onChoose(product);
          }}
        />
      </Sheet>
    </Column>
  );
}

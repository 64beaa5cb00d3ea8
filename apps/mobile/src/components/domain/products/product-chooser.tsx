import { catalogueQuery } from '@pouch/core/products/queries';
import { productName } from '@pouch/shared/products/label';
import { MAX_SEARCH_LENGTH, type Product } from '@pouch/shared/products/schemas';
import { matchesSearch } from '@pouch/shared/products/search';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { Column } from '~/components/layout/stack';
import { BlankState } from '~/components/patterns/blank-state';
import { ErrorState } from '~/components/patterns/error-state';
import { ListRow } from '~/components/patterns/list-row';
import { LoadingState } from '~/components/patterns/loading-state';
import { RowGroup } from '~/components/patterns/row-group';
import { SearchField } from '~/components/patterns/search-field';
import { Button } from '~/components/ui/button';
import { Sheet } from '~/components/ui/sheet';
import { useAccount, useMe } from '~/hooks/use-account';
import { useSettled } from '~/hooks/use-settled';
import { formatMg } from '~/lib/format';
import { AddProductForm } from './add-product-form';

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
  const catalogue = useQuery(catalogueQuery(useAccount(), useSettled(text.trim())));
  const own = products.filter(matchesSearch(text));
  const others = catalogue.data?.products.filter(
    ({ id }) => !products.some((product) => product.id === id),
  );
  const offersNone = selectedId !== undefined && text === '';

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
      {others && others.length > 0 && (
        <Section
          label="Catalogue"
          note={catalogue.data?.more ? 'There are more. Search to find yours.' : undefined}
        >
          <RowGroup>{others.map(rowOf)}</RowGroup>
        </Section>
      )}
      {others?.length === 0 && own.length === 0 && (
        <BlankState icon={SearchX} title="Nothing matches" line="Try fewer words, or add it." />
      )}
      {catalogue.isPending && <LoadingState label="Loading the catalogue" />}
      {catalogue.isError && !others && (
        <ErrorState
          title="The catalogue did not load"
          error={catalogue.error}
          onRetry={catalogue.refetch}
        />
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

import { ratingSearchQuery, searchCachedRatings } from '@pouch/core/ratings/queries';
import { productName } from '@pouch/shared/products/label';
import { MAX_SEARCH_LENGTH } from '@pouch/shared/products/schemas';
import type { RatedProduct } from '@pouch/shared/ratings/schemas';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { Section } from '~/components/layout/section';
import { BlankState } from '~/components/patterns/blank-state';
import { ListRow } from '~/components/patterns/list-row';
import { Loaded } from '~/components/patterns/loaded';
import { RowGroup } from '~/components/patterns/row-group';
import { SearchField } from '~/components/patterns/search-field';
import { IconButton } from '~/components/ui/icon-button';
import { useAccount, useMe } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { useSettled } from '~/hooks/use-settled';
import { formatCount, formatMg, formatNumber } from '~/lib/format';
import { PremiumGate } from '../subscription/premium-gate';

const addProduct = () => router.push('/add-product');

export function RatingsScreen() {
  const [text, setText] = useState('');
  const add = <IconButton icon={Plus} label="Add product" onPress={addProduct} />;
  return (
    <Screen title="Ratings" action={usePremium() && add}>
      <PremiumGate>
        <SearchField
          label="Brand, flavour or strength"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
        />
        <Matches text={useSettled(text.trim())} />
      </PremiumGate>
    </Screen>
  );
}

function Matches({ text }: { text: string }) {
  const account = useAccount();
  const { data, error, refetch } = useQuery(
    ratingSearchQuery(account, text, useMe().products.length),
  );
  const kept = error && !data ? searchCachedRatings(account, text) : [];
  const found = kept.length > 0 ? kept : data?.products;
  const more = data?.more ? 'There are more. Search to find yours.' : undefined;

  return (
    <Loaded query={{ data: found, error, refetch }}>
      {(products) =>
        products.length === 0 ? (
          <BlankState
            icon={SearchX}
            title="Nothing matches"
            line="Try fewer words, or suggest the product."
            action={{ label: 'Suggest it', onPress: addProduct }}
          />
        ) : (
          <Section label="Products" note={more}>
            <RowGroup>
              {products.map((rated) => (
                <ProductRow key={rated.product.id} {...rated} />
              ))}
            </RowGroup>
          </Section>
        )
      }
    </Loaded>
  );
}

function ProductRow({ product, average, count }: RatedProduct) {
  const unrated = product.status === 'approved' ? 'No ratings yet' : 'Not in the catalogue yet';
  const ratings = count > 0 ? formatCount(count, 'rating') : unrated;
  return (
    <ListRow
      title={productName(product)}
      detail={`${formatMg(product.strengthMg)} · ${ratings}`}
      value={average === null ? undefined : `★ ${formatNumber(average)}`}
      onPress={() => router.push(`/ratings/${product.id}`)}
    />
  );
}

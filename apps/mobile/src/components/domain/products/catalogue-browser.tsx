import { brandsQuery, catalogueQuery } from '@pouch/core/products/queries';
import type { Product } from '@pouch/shared/products/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '~/components/layout/section';
import { BlankState } from '~/components/patterns/blank-state';
import { ErrorState } from '~/components/patterns/error-state';
import { LoadingState } from '~/components/patterns/loading-state';
import { RowGroup } from '~/components/patterns/row-group';
import { Chip } from '~/components/ui/chip';
import { useAccount } from '~/hooks/use-account';
import { useSettled } from '~/hooks/use-settled';

function NotLoaded({ query: { error, refetch } }: { query: UseQueryResult }) {
  if (!error) return <LoadingState label="Loading the catalogue" />;
  return <ErrorState title="The catalogue did not load" error={error} onRetry={refetch} />;
}

export function BrandChips({ onChoose }: { onChoose: (brand: string) => void }) {
  const query = useQuery(brandsQuery(useAccount()));
  if (!query.data) return <NotLoaded query={query} />;
  return (
    <Section label="Brands">
      <View className="flex-row flex-wrap gap-x-2">
        {query.data.brands.map((brand) => (
          <Chip key={brand} label={brand} onPress={() => onChoose(brand)} />
        ))}
      </View>
    </Section>
  );
}

type Props = { text: string; shown: Product[]; rowOf: (product: Product) => ReactNode };

/** What the catalogue has for the text, besides the products that are `shown` already. */
export function CatalogueMatches({ text, shown, rowOf }: Props) {
  const query = useQuery(catalogueQuery(useAccount(), useSettled(text)));
  if (!query.data) return <NotLoaded query={query} />;
  const others = query.data.products.filter(({ id }) => !shown.some((own) => own.id === id));
  if (others.length === 0) {
    return shown.length > 0 ? null : (
      <BlankState icon={SearchX} title="Nothing matches" line="Try fewer words, or add it." />
    );
  }
  return (
    <Section
      label="Catalogue"
      note={
        query.data.more ? 'There are more. Add a flavour or strength to the search.' : undefined
      }
    >
      <RowGroup>{others.map(rowOf)}</RowGroup>
    </Section>
  );
}

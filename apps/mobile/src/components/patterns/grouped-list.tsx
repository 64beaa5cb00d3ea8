import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../layout/section';
import { Column } from '../layout/stack';
import { Divider } from '../ui/divider';
import { List } from './list';

/** Each row needs a key. A group without rows is left out. */
export type Group = { label: string; note?: string; rows: ReactElement[] };

type Item = { group: Group; row: ReactElement; isFirst: boolean; isLast: boolean };

const keyOf = ({ group, row }: Item) => `${group.label} ${row.key}`;

function renderItem({ item: { group, row, isFirst, isLast } }: { item: Item }) {
  return (
    <View className={isFirst ? 'pt-4' : ''}>
      <Section label={isFirst ? group.label : undefined} note={isLast ? group.note : undefined}>
        <View
          className={cx(
            'border-x border-line bg-card px-4',
            isFirst && 'rounded-t-lg border-t',
            isLast && 'rounded-b-lg border-b',
          )}
        >
          {!isFirst && <Divider />}
          {row}
        </View>
      </Section>
    </View>
  );
}

type Props = { groups: Group[]; header: ReactElement; footer?: ReactElement | false };

/** Sections of RowGroups that can be long: only the rows in view are drawn. */
export function GroupedList({ groups, header, footer }: Props) {
  const items = groups.flatMap((group) =>
    group.rows.map((row, index, { length }) => ({
      group,
      row,
      isFirst: index === 0,
      isLast: index === length - 1,
    })),
  );
  return (
    <List
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Column gap={16} className="pt-3">
          {header}
        </Column>
      }
      ListFooterComponent={footer || null}
    />
  );
}

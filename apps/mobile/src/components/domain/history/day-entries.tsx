import type { LocalEntry } from '@pouch/core/entries/local-entry';
import type { Day } from '@pouch/shared/days';
import { earliestDayToAdd } from '@pouch/shared/entries/rules';
import { spendOn } from '@pouch/shared/entries/spend';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { Column, Row } from '~/components/layout/stack';
import { List } from '~/components/patterns/list';
import { Chip } from '~/components/ui/chip';
import { Text } from '~/components/ui/text';
import { useDay } from '~/hooks/use-account';
import { formatDay, formatPouches, formatSpend } from '~/lib/format';
import { EntryRow } from '../entries/entry-row';
import { openEntrySheet } from '../entries/entry-sheet';
import { joinFacts } from './wording';

type Listed = { day: Day; entries: LocalEntry[] };

const renderEntry = ({ item }: { item: LocalEntry }) => <EntryRow entry={item} />;
const keyOf = ({ id }: LocalEntry) => id;

const rowDelayMs = 60;

/**
 * The rows follow a moment later, so that paging paints the chart without waiting for them.
 * Not `useDeferredValue`: FlashList keeps its data outside React, and crashes in a concurrent render.
 */
function useRows(entries: LocalEntry[] | undefined) {
  const [rows, setRows] = useState<LocalEntry[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setRows([...(entries ?? [])].reverse()), rowDelayMs);
    return () => clearTimeout(timer);
  }, [entries]);
  return rows;
}

/** The scrolling body of a view: its children, then the entries of a day, newest first. */
export function DayEntries({ listed, children }: { listed?: Listed; children: ReactNode }) {
  const rows = useRows(listed?.entries);
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Column gap={8}>
          {children}
          {listed && <DayHeading {...listed} />}
        </Column>
      }
    />
  );
}

function DayHeading({ day, entries }: Listed) {
  const today = useDay();
  const canAdd = day >= earliestDayToAdd(today) && day <= today;
  const spend = spendOn(entries);
  return (
    <Column gap={0}>
      <Row className="min-h-touch">
        <Text role="heading" variant="label" grow>
          {joinFacts(
            formatDay(day),
            formatPouches(entries.length),
            spend.length > 0 && formatSpend(spend),
          )}
        </Text>
        {canAdd && (
          <Chip
            label="Add"
            icon={Plus}
            aria-label={`Add a pouch on ${formatDay(day)}`}
            onPress={() => openEntrySheet({ day })}
          />
        )}
      </Row>
      {entries.length === 0 && (
        <Text variant="small" tone="secondary">
          {canAdd ? 'No pouches on this day. Missed one? Tap Add.' : 'No pouches on this day.'}
        </Text>
      )}
    </Column>
  );
}

import Pill from 'lucide-react-native/icons/pill';
import { useDeferredValue, useMemo } from 'react';
import { BlankState } from '~/components/patterns/blank-state';
import { RowGroup } from '~/components/patterns/row-group';
import { Card } from '~/components/ui/card';
import { useToday } from '~/hooks/use-account';
import { EntryRow } from '../entries/entry-row';

const SHOWN = 3;

export function LatestEntries() {
  // The count gets the first frame after a tap, and these rows the next.
  const { entries, lastLoggedAt } = useDeferredValue(useToday());
  return useMemo(() => {
    if (entries.length === 0) {
      const title = lastLoggedAt ? 'Nothing logged today' : 'No logs yet — tap Log pouch';
      return (
        <Card className="py-0">
          <BlankState icon={Pill} title={title} line="Logging works offline too." />
        </Card>
      );
    }
    return (
      <RowGroup>
        {entries.slice(0, SHOWN).map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    );
  }, [entries, lastLoggedAt]);
}

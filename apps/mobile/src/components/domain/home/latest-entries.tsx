import type { Today } from '@pouch/core/entries/today';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { BlankState } from '~/components/patterns/blank-state';
import { LoadingState } from '~/components/patterns/loading-state';
import { RowGroup } from '~/components/patterns/row-group';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { useAccount, useToday } from '~/hooks/use-account';
import { EntryRow } from '../entries/entry-row';

const SHOWN = 3;

export function LatestEntries() {
  // The count gets the first frame after a tap, and these rows the next.
  return <Entries today={useDeferredValue(useToday())} />;
}

const Entries = memo(function Entries({ today: { entries, lastLoggedAt } }: { today: Today }) {
  const [showsAll, setShowsAll] = useState(false);
  if (entries.length === 0) return <NoEntries hasHistory={lastLoggedAt !== null} />;
  return (
    <RowGroup>
      {(showsAll ? entries : entries.slice(0, SHOWN)).map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > SHOWN && (
        <Button
          variant="quiet"
          size="small"
          label={showsAll ? 'Show fewer' : `Show all ${entries.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </RowGroup>
  );
});

function NoEntries({ hasHistory }: { hasHistory: boolean }) {
  // On a new phone, "no logs" is not known to be true until the first sync has answered.
  const isFirstSync = useStore(
    useAccount().sync.status,
    ({ isSyncing, lastSyncedAt }) => isSyncing && lastSyncedAt === null,
  );
  if (isFirstSync) return <LoadingState label="Looking for your entries" />;
  return (
    <Card className="py-0">
      <BlankState
        icon={Clock}
        title={hasHistory ? 'Nothing logged today' : 'No logs yet — tap Log pouch'}
        line={hasHistory ? 'Earlier days are in History.' : 'Logging works offline too.'}
      />
    </Card>
  );
}

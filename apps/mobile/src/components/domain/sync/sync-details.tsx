import type { LocalEntry } from '@pouch/core/entries/local-entry';
import { localDay, zoneOf } from '@pouch/shared/days';
import { Column } from '~/components/layout/stack';
import { ListRow } from '~/components/patterns/list-row';
import { Notice } from '~/components/patterns/notice';
import { RowGroup } from '~/components/patterns/row-group';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { useAccount, useMe, useSyncStatus, useTimezone } from '~/hooks/use-account';
import { useEntryQuery } from '~/hooks/use-entry-query';
import { formatDay, formatNumber, formatTime } from '~/lib/format';
import { reportSaveFailure } from '../entries/entry-actions';
import { entryLabel } from '../entries/entry-label';

const SHOWN = 20;

const TROUBLES = {
  offline:
    'The server cannot be reached. Your entries are safe on this phone and sync by themselves.',
  error:
    'The last sync did not finish. Your entries are safe on this phone, and it will be tried again.',
};

const formatMoment = (time: number, timezone: string) =>
  `${formatDay(localDay(time, timezone), 'short')}, ${formatTime(time, timezone)}`;

function WaitingEntry({ entry }: { entry: LocalEntry }) {
  const { logbook } = useAccount();
  const label = entryLabel(useMe(), entry);
  const title = formatMoment(Date.parse(entry.loggedAt), zoneOf(entry));
  if (!entry.failureMessage) {
    return (
      <ListRow title={title} detail={label} value={entry.deletedAt ? 'deletion' : 'pending'} />
    );
  }
  return (
    <Column gap={8} className="pb-3">
      <ListRow title={title} detail={label} value="failed" />
      <Notice tone="danger" message={`${entry.failureMessage} This phone's clock may be wrong.`} />
      <Button
        variant="outline"
        size="small"
        label="Correct the time"
        onPress={() => void logbook.correctTime(entry.id).catch(reportSaveFailure)}
      />
    </Column>
  );
}

export function SyncDetails() {
  const { sync } = useAccount();
  const timezone = useTimezone();
  const { pending, failed, trouble, isSyncing, lastSyncedAt } = useSyncStatus();
  const { data: waiting = [] } = useEntryQuery(['waiting'], () => sync.waiting(SHOWN));
  const unlisted = pending + failed - SHOWN;

  return (
    <>
      {trouble && <Notice tone="warning" message={TROUBLES[trouble]} />}
      {pending + failed === 0 && <Text>Nothing is waiting to be sent.</Text>}
      {waiting.length > 0 && (
        <RowGroup>
          {waiting.map((entry) => (
            <WaitingEntry key={entry.id} entry={entry} />
          ))}
          {unlisted > 0 && (
            <ListRow title={`and ${formatNumber(unlisted)} more`} tone="secondary" />
          )}
        </RowGroup>
      )}
      <Text variant="small" tone="secondary">
        Last sync: {lastSyncedAt === null ? 'not yet' : formatMoment(lastSyncedAt, timezone)}
      </Text>
      <Button variant="outline" label="Sync now" busy={isSyncing} onPress={() => void sync.run()} />
    </>
  );
}

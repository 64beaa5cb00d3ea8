import type { LocalEntry } from '@pouch/core/entries/local-entry';
import { zoneOf } from '@pouch/shared/days';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { Column, Row } from '~/components/layout/stack';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { useAccount, useMe } from '~/hooks/use-account';
import { formatTime } from '~/lib/format';
import { deleteEntry } from './entry-actions';
import { entryLabel } from './entry-label';
import { openEntrySheet } from './entry-sheet';

const SYNC_NOTES = { synced: null, pending: 'pending', failed: 'not synced' };

export const EntryRow = memo(function EntryRow({ entry }: { entry: LocalEntry }) {
  const account = useAccount();
  const label = entryLabel(useMe(), entry);
  const time = formatTime(entry.loggedAt, zoneOf(entry));
  const notes = [entry.source === 'widget' && 'widget', SYNC_NOTES[entry.syncState]];
  const note = notes.filter(Boolean).join(' · ');

  return (
    <Row gap={0} testID="entry" className="-mr-3 min-h-[52px]">
      <Column accessible gap={0} grow className="py-2">
        <Row align="baseline" wrap style={{ rowGap: 0 }}>
          <Text variant="small" weight="semibold">
            {time}
          </Text>
          {note ? (
            <Text
              variant="caption"
              weight="regular"
              tone={entry.syncState === 'failed' ? 'danger' : 'muted'}
            >
              {note}
            </Text>
          ) : null}
        </Row>
        <Text variant="small" tone="secondary">
          {label}
        </Text>
      </Column>
      <IconButton
        icon={Pencil}
        size={16}
        label={`Edit the entry at ${time}`}
        onPress={() => openEntrySheet({ entry })}
      />
      <IconButton
        icon={Trash}
        size={16}
        label={`Delete the entry at ${time}`}
        onPress={() => void deleteEntry(account, entry.id)}
      />
    </Row>
  );
});

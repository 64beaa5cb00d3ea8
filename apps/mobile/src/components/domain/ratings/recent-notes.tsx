import { ratingActions } from '@pouch/core/ratings/queries';
import type { RatingNote } from '@pouch/shared/ratings/schemas';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Section } from '~/components/layout/section';
import { Column, Row } from '~/components/layout/stack';
import { BlankState } from '~/components/patterns/blank-state';
import { confirm } from '~/components/patterns/confirm';
import { RowGroup } from '~/components/patterns/row-group';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { showErrorToast, showToast } from '~/components/ui/toast';
import { useAccount } from '~/hooks/use-account';
import { formatDay } from '~/lib/format';
import { Stars } from './stars';

const REPORT = {
  title: 'Report this note?',
  message:
    'It goes to a moderator, and you no longer see it. Its author is not told who reported it.',
  confirmLabel: 'Report',
};

export function RecentNotes({ productId, notes }: { productId: string; notes: RatingNote[] }) {
  const { mutate: report } = useMutation({
    mutationFn: ratingActions(useAccount(), productId).report,
    onSuccess: () => showToast('Note reported'),
    onError: ({ message }) => showErrorToast(message),
  });
  return (
    <Section label="Recent notes">
      {notes.length === 0 ? (
        <BlankState
          icon={MessageSquare}
          title="No notes yet"
          line="What others write shows here."
        />
      ) : (
        <RowGroup>
          {notes.map(({ id, stars, note, day, author }) => (
            <Column key={id} role="article" gap={4} className="pb-3.5">
              <Row justify="between" className="-mb-2 -mr-3.5">
                <Stars value={stars} />
                <IconButton
                  icon={Flag}
                  size={16}
                  tone="muted"
                  label="Report this note"
                  onPress={() => void confirm(REPORT).then((isSure) => isSure && report(id))}
                />
              </Row>
              <Text>{note}</Text>
              <Text variant="small" tone="muted">
                {author ? `${author.displayName} (@${author.handle})` : 'Anonymous'} ·{' '}
                {formatDay(day, 'date')}
              </Text>
            </Column>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

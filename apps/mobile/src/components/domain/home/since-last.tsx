import { MINUTE_MS } from '@pouch/shared/days';
import { Column } from '~/components/layout/stack';
import { Text } from '~/components/ui/text';
import { useNow } from '~/hooks/use-now';
import { formatDuration } from '~/lib/format';

export function SinceLast({ loggedAt }: { loggedAt: string }) {
  const since = Date.parse(loggedAt);
  const elapsed = useNow(since) - since;
  const isFresh = elapsed < MINUTE_MS;
  return (
    <Column accessible gap={0} align="end" className="grow pb-2">
      <Text variant="subheading">{isFresh ? 'Just now' : formatDuration(elapsed)}</Text>
      <Text variant="caption" weight="regular" tone="muted">
        {isFresh ? 'last pouch' : 'since the last pouch'}
      </Text>
    </Column>
  );
}

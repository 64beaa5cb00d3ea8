import { Column } from '~/components/layout/stack';
import { Text } from '~/components/ui/text';
import { useNow } from '~/hooks/use-now';
import { formatDuration } from '~/lib/format';

export function SinceLast({ loggedAt }: { loggedAt: string }) {
  const since = Date.parse(loggedAt);
  const elapsed = useNow(since) - since;
  return (
    <Column accessible gap={0} align="end" className="grow pb-2">
      <Text variant="subheading">{formatDuration(elapsed)}</Text>
      <Text variant="caption" weight="regular" tone="muted">
        since the last pouch
      </Text>
    </Column>
  );
}

import { MINUTE_MS } from '@pouch/shared/days';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { Column } from '~/components/layout/stack';
import { Text } from '~/components/ui/text';
import { useAccount } from '~/hooks/use-account';
import { formatDuration } from '~/lib/format';

export function SinceLast({ loggedAt }: { loggedAt: string }) {
  const { device } = useAccount();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const elapsed = Math.max(0, device.now() - Date.parse(loggedAt));
  useEffect(() => device.after(MINUTE_MS - (elapsed % MINUTE_MS), tick));
  // Timers stand still while the app is in the background.
  useEffect(() => focusManager.subscribe(() => tick()), []);

  return (
    <Column accessible gap={0} align="end" className="grow pb-2">
      <Text variant="subheading">{formatDuration(elapsed)}</Text>
      <Text variant="caption" weight="regular" tone="muted">
        since the last pouch
      </Text>
    </Column>
  );
}

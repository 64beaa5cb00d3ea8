import type { SyncStatus } from '@pouch/core/sync/sync';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Badge } from '~/components/ui/badge';
import { Sheet } from '~/components/ui/sheet';
import { Touchable } from '~/components/ui/touchable';
import { useAccount, useSyncStatus } from '~/hooks/use-account';
import { useOnline } from '~/hooks/use-online';
import { SyncDetails } from './sync-details';

function describe({ pending, failed, trouble, lastSyncedAt }: SyncStatus, isOnline: boolean) {
  const isOffline = !isOnline || trouble === 'offline';
  const label = [
    isOffline && 'Offline',
    pending && `${pending} pending`,
    failed && `${failed} failed`,
  ]
    .filter(Boolean)
    .join(' · ');
  if (failed) return { label, tone: 'danger', icon: CircleAlert } as const;
  if (isOffline) return { label, tone: 'warning', icon: CloudOff } as const;
  if (trouble) return { label: label || 'Not synced', tone: 'warning', icon: RefreshCw } as const;
  if (pending || lastSyncedAt === null) return { label: label || 'Syncing', icon: RefreshCw };
  return { label: 'Synced', icon: Check };
}

export function SyncBadge() {
  const { sync } = useAccount();
  const badge = describe(useSyncStatus(), useOnline());
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Sync: ${badge.label}`}
        className="shrink justify-center"
        onPress={() => {
          void sync.run();
          setOpen(true);
        }}
      >
        <Badge {...badge} />
      </Touchable>
      <Sheet open={isOpen} title="Sync" onClose={() => setOpen(false)}>
        <SyncDetails />
      </Sheet>
    </>
  );
}

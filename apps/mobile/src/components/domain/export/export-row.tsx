import { historyCsv } from '@pouch/core/export/history-csv';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { ListRow } from '~/components/patterns/list-row';
import { Spinner } from '~/components/ui/spinner';
import { showErrorToast } from '~/components/ui/toast';
import { useAccount, useSyncStatus } from '~/hooks/use-account';
import { shareCsv } from '~/lib/export-files';

export function ExportRow() {
  const account = useAccount();
  const isPartial = useSyncStatus().lastSyncedAt === null;
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const name = `pouches-${account.today.getState().day}.csv`;
      await shareCsv(name, await historyCsv(account));
    },
    onError: () => showErrorToast('The export could not be saved. Free some space and try again.'),
  });

  return (
    <ListRow
      icon={Download}
      title="Export CSV"
      detail={
        isPartial ? 'Only what has reached this phone so far' : 'Every entry, for a spreadsheet'
      }
      onPress={mutate}
      disabled={isPending}
      trailing={isPending && <Spinner />}
    />
  );
}

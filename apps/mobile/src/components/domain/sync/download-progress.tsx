import { useStore } from 'zustand';
import { Card } from '~/components/ui/card';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useAccount } from '~/hooks/use-account';

export const useIsDownloading = () =>
  useStore(useAccount().sync.status, ({ download }) => download !== null);

export function DownloadProgress() {
  const download = useStore(useAccount().sync.status, (status) => status.download);
  if (download === null) return null;
  return (
    <Card className="gap-2">
      <Text variant="small" tone="secondary">
        Downloading your history, {Math.round(download * 100)}%. You can log meanwhile.
      </Text>
      <ProgressBar label="History downloaded" value={download} max={1} />
    </Card>
  );
}

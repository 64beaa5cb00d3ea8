import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useOnline } from '~/hooks/use-online';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';
import { Notice } from './notice';
import { OfflineNotice } from './offline-notice';

const LAST_LOADED = 'Showing what was last loaded';

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Shows what a query last gave, and says so when the server cannot be asked or does not answer. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const isOnline = useOnline();
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <>
      <OfflineNotice detail={LAST_LOADED} />
      {isOnline && error && (
        <Notice icon={CloudOff} tone="warning" message={`No answer · ${LAST_LOADED}`} />
      )}
      {children(data)}
    </>
  );
}

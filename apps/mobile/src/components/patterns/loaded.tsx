import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';
import { Notice } from './notice';
import { useOnline } from '~/hooks/use-online';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows what a query last gave, and says so when the server no longer answers. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <>
      {error && <NoAnswerNotice />}
      {children(data)}
    </>
  );
}

/** For a phone that has a network. Without one, OfflineNotice speaks. */
export function NoAnswerNotice() {
  return useOnline() ? (
    <Notice icon={CloudOff} tone="warning" message="No answer · Showing what was last loaded" />
  ) : null;
}

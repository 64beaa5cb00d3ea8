import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Screen } from '~/components/layout/screen';
import { BlankState } from '~/components/patterns/blank-state';
import { client } from '~/lib/client';

/** Without it, an error in any screen would close the app. */
export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  function startAgain() {
    // A kept answer that the screens cannot read would fail again on every try.
    client.queries.clear();
    void retry();
  }

  return (
    <Screen>
      <BlankState
        icon={CircleAlert}
        title="Something went wrong"
        line="Everything you logged is safe on this phone."
        action={{ label: 'Try again', onPress: startAgain }}
      />
    </Screen>
  );
}

import { startGoogle } from '@pouch/core/sign-in/by-google';
import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { Column } from '~/components/layout/stack';
import { Notice } from '~/components/patterns/notice';
import { AppMark } from '~/components/ui/app-mark';
import { Button } from '~/components/ui/button';
import { Divider } from '~/components/ui/divider';
import { Text } from '~/components/ui/text';
import { useSession } from '~/hooks/use-account';
import { client } from '~/lib/client';
import { openGooglePage, returnAddress } from '~/lib/google-page';
import { messageOf } from '~/lib/message-of';
import { useAttempt } from './attempt';

const sha256InBase64 = (text: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 });

function WhySignedOut() {
  const session = useSession();
  const { googleError } = useAttempt();
  const reason = session.status === 'signed-out' ? session.reason : null;
  if (googleError) return <Notice icon={CircleAlert} tone="danger" message={googleError} />;
  if (reason === 'deleted') return <Notice icon={Info} message="Your account has been deleted." />;
  if (reason !== 'refused') return null;
  const message = 'Your session has ended. Please sign in again. Nothing you logged is lost.';
  return <Notice icon={CircleAlert} tone="warning" message={message} />;
}

export function WelcomeScreen() {
  const [isOpeningGoogle, setOpeningGoogle] = useState(false);

  async function continueWithGoogle() {
    useAttempt.setState({ googleError: undefined });
    setOpeningGoogle(true);
    try {
      await openGooglePage(
        await startGoogle(client, { returnTo: returnAddress(), sha256InBase64 }),
      );
    } catch (error) {
      useAttempt.setState({ googleError: messageOf(error) });
    }
    setOpeningGoogle(false);
  }

  function continueWithEmail() {
    useAttempt.setState({ googleError: undefined });
    router.navigate('/email');
  }

  return (
    <Screen>
      <Column align="center" justify="center" gap={16} className="grow py-4">
        <AppMark />
        <Text role="heading" variant="title" align="center">
          {'Nicotine\nPouch Tracker'}
        </Text>
        <Text tone="secondary" align="center">
          Log in one tap. See the pattern. Cut&nbsp;down.
        </Text>
      </Column>
      <WhySignedOut />
      <Button
        label="Continue with Google"
        busy={isOpeningGoogle}
        onPress={() => void continueWithGoogle()}
      />
      <Divider label="or" />
      <Button variant="outline" label="Continue with email" onPress={continueWithEmail} />
      <Column gap={0} align="center">
        <Text variant="caption" weight="regular" tone="muted" align="center">
          For adults. {DISCLAIMER}
        </Text>
        <Button
          variant="quiet"
          size="small"
          label="Privacy"
          onPress={() => router.push('/privacy')}
        />
      </Column>
    </Screen>
  );
}

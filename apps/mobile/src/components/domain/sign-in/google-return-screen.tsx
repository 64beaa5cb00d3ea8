import { sendCode } from '@pouch/core/sign-in/by-email';
import { finishGoogle } from '@pouch/core/sign-in/by-google';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '~/components/layout/screen';
import { LoadingState } from '~/components/patterns/loading-state';
import { client } from '~/lib/client';
import { messageOf } from '~/lib/message-of';
import { useAttempt } from './attempt';

async function finish(code: string | undefined) {
  try {
    const result = await finishGoogle(client, code);
    if (result.outcome === 'signed-in') return;
    if (result.outcome === 'needs-code') {
      const { email, googleTicket } = result;
      await sendCode(client, email);
      useAttempt.setState({ sent: { email, purpose: 'sign-in', googleTicket } });
      return router.replace('/code');
    }
  } catch (error) {
    useAttempt.setState({ googleError: messageOf(error) });
  }
  router.dismissTo('/welcome');
}

/** Where the browser comes back to from Google. */
export function GoogleReturnScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  useEffect(() => void finish(code), [code]);
  return (
    <Screen>
      <LoadingState label="Signing in" />
    </Screen>
  );
}

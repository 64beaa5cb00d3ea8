import { signInByCode } from '@pouch/core/sign-in/by-email';
import { Redirect } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { Screen } from '~/components/layout/screen';
import { Notice } from '~/components/patterns/notice';
import { client } from '~/lib/client';
import { useAttempt } from './attempt';
import { CodeForm } from './code-form';
import { NewPasswordForm } from './new-password-form';

export function CodeScreen() {
  const { sent } = useAttempt();
  // The page was reloaded, or opened by a link.
  if (!sent) return <Redirect href="/email" />;
  const { email, purpose, googleTicket } = sent;
  const signIn = (proof: { code: string; password?: string }) =>
    signInByCode(client, { email, googleTicket, ...proof });

  return (
    <Screen title="Check your email">
      {googleTicket ? (
        <Notice icon={Info} message="Confirm your address once. After that, Google signs you in." />
      ) : null}
      {purpose === 'sign-in' ? (
        <CodeForm email={email} onSubmit={signIn} />
      ) : (
        <NewPasswordForm
          email={email}
          submitLabel={purpose === 'sign-up' ? 'Create account' : 'Save and sign in'}
          onSubmit={signIn}
        />
      )}
    </Screen>
  );
}

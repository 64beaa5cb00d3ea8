import { goToStep } from '@pouch/core/profile/onboarding';
import { saveProfile } from '@pouch/core/profile/writes';
import { signOut } from '@pouch/core/sign-in/sign-out';
import { currencySchema } from '@pouch/shared/money';
import { Row } from '~/components/layout/stack';
import { SubmitButton } from '~/components/patterns/submit-button';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { showErrorToast } from '~/components/ui/toast';
import { useAccount, useMe, useTimezone } from '~/hooks/use-account';
import { client } from '~/lib/client';
import { localCurrency } from '~/lib/local-currency';
import { messageOf } from '~/lib/message-of';
import { IdentityFields, useIdentityForm } from '../settings/identity-form';
import { StepScreen } from './step-screen';

export function ProfileStep() {
  const account = useAccount();
  const { profile, email } = useMe();
  const timezone = useTimezone();
  const form = useIdentityForm(async (identity) => {
    // Noted first: a profile with no step stored means that onboarding is over.
    goToStep(account, 'profile');
    const currency = profile?.currency ?? currencySchema.safeParse(localCurrency()).data ?? 'USD';
    await saveProfile(account, { ...identity, currency, timezone });
    goToStep(account, 'product');
  });
  return (
    <StepScreen
      step="profile"
      title="What should we call you?"
      line="Others can find your name and handle. Your use stays private unless you share it."
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <IdentityFields form={form} />
      <Row justify="between" wrap>
        <Text variant="small" tone="muted">
          Signed in as {email}
        </Text>
        <Button
          variant="outline"
          size="small"
          label="Sign out"
          onPress={() =>
            void signOut(client, account).catch((error) => showErrorToast(messageOf(error)))
          }
        />
      </Row>
    </StepScreen>
  );
}

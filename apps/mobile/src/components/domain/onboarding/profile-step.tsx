import { goToStep } from '@pouch/core/profile/onboarding';
import { saveProfile } from '@pouch/core/profile/writes';
import { currencySchema } from '@pouch/shared/money';
import { getLocales } from 'expo-localization';
import { Button } from '~/components/ui/button';
import { useAccount, useMe, useTimezone } from '~/hooks/use-account';
import { IdentityFields, useIdentityForm } from '../settings/identity-form';
import { StepScreen } from './step-screen';

const localCurrency = () => currencySchema.safeParse(getLocales()[0].currencyCode).data ?? 'USD';

export function ProfileStep() {
  const account = useAccount();
  const { profile } = useMe();
  const timezone = useTimezone();
  const form = useIdentityForm(async (identity) => {
    // Noted first: a profile with no step stored means that onboarding is over.
    goToStep(account, 'profile');
    const currency = profile?.currency ?? localCurrency();
    await saveProfile(account, { ...identity, currency, timezone });
    goToStep(account, 'product');
  });
  return (
    <StepScreen
      step="profile"
      title="What should we call you?"
      line="Others can find your name and handle. Your use stays private unless you share it."
      footer={<Button label="Continue" busy={form.busy} onPress={form.submit} />}
    >
      <IdentityFields form={form} />
    </StepScreen>
  );
}

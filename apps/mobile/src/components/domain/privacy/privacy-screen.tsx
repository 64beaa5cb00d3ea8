import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { router } from 'expo-router';
import { goBack, Screen } from '~/components/layout/screen';
import { Section } from '~/components/layout/section';
import { Text } from '~/components/ui/text';
import { useSession } from '~/hooks/use-account';
import { useIsOnboarding } from '~/hooks/use-is-onboarding';

// docs/privacy.md gives the same facts, so change the two together.
const POLICY = {
  'What is stored': [
    'Your email address and profile, a hash of your password, and your Google id if you use it. Your entries, products, prices, goals, insights, friends, blocks and ratings. Your subscription state, and a push token if notifications are on.',
    'It is kept on your phone and on this app’s own server, and travels between them encrypted. There are no adverts, trackers or analytics, and no location is collected.',
  ],
  'Who sees it': [
    'Someone who knows your handle can see your display name. Accepted friends see your counts only if you share them, and your rank only if you appear on leaderboards. Both start off.',
    'Other subscribers see your ratings and notes without your name, which only your friends see. Whoever runs the server can read its database.',
  ],
  'How long': [
    'Until you delete your account. You are then hidden at once, and your records are erased within an hour. Backups expire within 30 days, and your account is deleted again if one is restored.',
    'A product that you added to the catalogue stays, without your name. So do one-way hashes of random codes, which tell your other phones to clear themselves and say nothing about you.',
  ],
  'Your choices': [
    'In Settings you can change what friends see, export your entries and delete your account. None of that needs a subscription.',
  ],
};

export function PrivacyScreen() {
  const session = useSession();
  const account = session.status === 'signed-in' ? session.account : undefined;
  const isOnboarding = useIsOnboarding(account);

  // Opened by a link, it has nothing behind it, and Home exists only after onboarding.
  function leave() {
    if (router.canGoBack() || (account && !isOnboarding)) goBack();
    else router.replace(account ? '/onboarding' : '/welcome');
  }

  return (
    <Screen title="Privacy policy" onBack={leave} gap={24}>
      {Object.entries(POLICY).map(([label, paragraphs]) => (
        <Section key={label} label={label}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Text variant="caption" weight="regular" tone="muted">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

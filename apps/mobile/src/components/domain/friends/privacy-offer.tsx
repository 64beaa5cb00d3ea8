import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { Button } from '~/components/ui/button';
import { useAccount, useMe } from '~/hooks/use-account';
import { PrivacySwitches } from '../settings/privacy-switches';

const ANSWERED_KEY = 'privacy-offer-answered';

/** Shown from the first friendship, to either side of it, unless the switches are known already. */
export function PrivacyOffer() {
  const { cache } = useAccount().device;
  const { profile } = useMe();
  const isPrivate = !profile?.shareWithFriends && !profile?.showOnLeaderboard;
  const [isOffered, setOffered] = useState(() => isPrivate && !cache.getItem(ANSWERED_KEY));
  if (!isOffered) return null;

  function dismiss() {
    cache.setItem(ANSWERED_KEY, 'yes');
    setOffered(false);
  }

  return (
    <Section
      label="What friends see"
      action={<Button size="small" variant="quiet" label="Done" onPress={dismiss} />}
      note="Friends see nothing of your use until you choose. These are also in Settings."
    >
      <PrivacySwitches />
    </Section>
  );
}

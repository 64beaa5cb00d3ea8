import type { Entitlement } from '@pouch/shared/billing/entitlement';
import { offersQuery } from '@pouch/core/billing/billing';
import { localDay } from '@pouch/shared/days';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Screen } from '~/components/layout/screen';
import { confirm } from '~/components/patterns/confirm';
import { FormError } from '~/components/patterns/form';
import { StatTile } from '~/components/patterns/stat-tile';
import { Column } from '~/components/layout/stack';
import { Button } from '~/components/ui/button';
import { useAccount, useMe, useTimezone } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { billingFor } from '~/lib/billing';
import { formatDay } from '~/lib/format';
import { OfferList } from './offer-list';
import { Paywall } from './paywall';
import { RestoreButton } from './restore-button';

const PLAN_NAMES = {
  none: 'Free',
  trial: 'Free trial',
  active: 'Premium',
  grace: 'Premium',
  expired: 'Free',
};

function describeTerm({ state, expiresAt }: Entitlement, isPremium: boolean, timezone: string) {
  if (state === 'grace') return 'A renewal did not go through. You keep Premium for now.';
  if (expiresAt === null) return undefined;
  const day = formatDay(localDay(Date.parse(expiresAt), timezone), 'date');
  return isPremium ? `Until ${day}` : `Premium ended on ${day}`;
}

function EndSandboxPlan() {
  const billing = billingFor(useAccount());
  const { data: offers } = useQuery(offersQuery(billing, useMe().entitlement));
  const end = useMutation({ mutationFn: () => billing.setState('expired') });
  if (!offers?.some(({ sandbox }) => sandbox)) return null;

  async function askToEnd() {
    const message = 'Premium ends at once. Everything that you have logged stays.';
    const question = { title: 'End Premium?', message, confirmLabel: 'End Premium', danger: true };
    if (await confirm(question)) end.mutate();
  }
  return (
    <>
      <FormError form={{ error: end.error?.message }} />
      <Button variant="danger" label="End the sandbox plan" onPress={() => void askToEnd()} />
    </>
  );
}

export function SubscriptionScreen() {
  const { entitlement } = useMe();
  const isPremium = usePremium();
  const term = describeTerm(entitlement, isPremium, useTimezone());
  const plan = PLAN_NAMES[isPremium ? entitlement.state : 'none'];
  return (
    <Screen title="Subscription">
      <Column>
        <StatTile label="Your plan" value={plan} detail={term} />
      </Column>
      {!isPremium && <Paywall />}
      {isPremium && (entitlement.state === 'active' ? <RestoreButton /> : <OfferList />)}
      {isPremium && <EndSandboxPlan />}
    </Screen>
  );
}

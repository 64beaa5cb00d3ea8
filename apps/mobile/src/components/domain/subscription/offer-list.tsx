import { offersQuery } from '@pouch/core/billing/billing';
import type { Offer } from '@pouch/shared/billing/offers';
import { useMutation, useQuery } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { Column } from '~/components/layout/stack';
import { ErrorState } from '~/components/patterns/error-state';
import { FormError } from '~/components/patterns/form';
import { LoadingState } from '~/components/patterns/loading-state';
import { Notice } from '~/components/patterns/notice';
import { Button } from '~/components/ui/button';
import { useAccount, useMe } from '~/hooks/use-account';
import { billingFor } from '~/lib/billing';
import { formatCount, formatPrice } from '~/lib/format';
import { RestoreButton } from './restore-button';

const labelOf = ({ kind, title, days, price }: Offer) =>
  kind === 'trial'
    ? `Start a free trial · ${formatCount(days, 'day')}`
    : `${title} · ${formatPrice(price)}`;

export function OfferList() {
  const billing = billingFor(useAccount());
  const offers = useQuery(offersQuery(billing, useMe().entitlement));
  const purchase = useMutation({ mutationFn: billing.purchase });

  if (offers.isPending) return <LoadingState />;
  if (!offers.data) {
    return <ErrorState title="Plans did not load" error={offers.error} onRetry={offers.refetch} />;
  }
  return (
    <Column gap={8}>
      {offers.data.length === 0 && <Notice message="Plans are not on sale on this server." />}
      {offers.data.some(({ sandbox }) => sandbox) && (
        <Notice icon={FlaskConical} message="Sandbox: nothing is charged." />
      )}
      <FormError form={{ error: purchase.error?.message }} />
      {offers.data.map((offer, position) => (
        <Button
          key={offer.id}
          variant={position === 0 ? 'primary' : 'outline'}
          label={labelOf(offer)}
          busy={purchase.isPending && purchase.variables === offer.id}
          disabled={purchase.isPending}
          onPress={() => purchase.mutate(offer.id)}
        />
      ))}
      <RestoreButton />
    </Column>
  );
}

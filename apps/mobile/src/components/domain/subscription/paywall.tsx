import Check from 'lucide-react-native/icons/check';
import { Column, Row } from '~/components/layout/stack';
import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { OfferList } from './offer-list';

export const PAYWALL_TITLE = 'See more with Premium';

const BENEFITS = [
  'A coach that points out your trends',
  'Month view, trends and cost charts',
  'Friends and leaderboards',
  'Community ratings',
];

export function Paywall() {
  return (
    <Column gap={4} className="pt-2">
      <Text role="heading" variant="heading">
        {PAYWALL_TITLE}
      </Text>
      <PaywallBody />
    </Column>
  );
}

export function PaywallBody() {
  return (
    <Column gap={16}>
      <Text variant="small" tone="secondary">
        Logging, goals, the calendar and your data are always free.
      </Text>
      <Card>
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap={12}>
            <Icon icon={Check} size={18} tone="primary" />
            <Text grow>{benefit}</Text>
          </Row>
        ))}
      </Card>
      <OfferList />
    </Column>
  );
}

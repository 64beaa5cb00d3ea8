import type { Insight } from '@pouch/shared/coach/schemas';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Column, Row } from '~/components/layout/stack';
import { Card } from '~/components/ui/card';
import { Divider } from '~/components/ui/divider';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { formatDay } from '~/lib/format';
import { withLocalHours } from './use-coach';

const KINDS = {
  trend: { label: 'Trend', icon: ChartLine },
  peak_time: { label: 'Peak hour', icon: Clock },
  suggestion: { label: 'Suggestion', icon: Lightbulb },
  milestone: { label: 'Milestone', icon: Flag },
};

export function InsightCard({ insight }: { insight: Insight }) {
  const { label, icon } = KINDS[insight.kind];
  return (
    <Card role="article">
      <Row wrap>
        <Icon icon={icon} size={14} tone="muted" />
        <Text variant="label" className="grow">
          {label}
        </Text>
        <Text variant="caption" weight="regular" tone="muted">
          Since {formatDay(insight.periodStart, 'short')}
        </Text>
      </Row>
      <Column gap={4}>
        <Text role="heading" variant="subheading">
          {withLocalHours(insight.title)}
        </Text>
        <Text tone="secondary">{withLocalHours(insight.text)}</Text>
      </Column>
      <Divider />
      <Text variant="caption" weight="regular" tone="muted">
        {insight.disclaimer}
      </Text>
    </Card>
  );
}

import Check from 'lucide-react-native/icons/check';
import { Column, Row } from '~/components/layout/stack';
import { Badge } from '~/components/ui/badge';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useToday } from '~/hooks/use-account';

export function TodaysLimit({ limit }: { limit: number }) {
  const count = useToday().entries.length;
  const isMet = count <= limit;
  const standing = `${count} logged · ${isMet ? `${limit - count} left` : `${count - limit} over`}`;
  return (
    <Column gap={8} accessible role="group" aria-label={`Today's limit, ${limit}, ${standing}`}>
      <Row justify="between" wrap>
        <Text variant="label">Today's limit</Text>
        {isMet ? (
          <Badge label="Within the limit" tone="good" icon={Check} />
        ) : (
          <Badge label="Not met today" tone="warning" />
        )}
      </Row>
      <Row align="baseline">
        <Text variant="display">{limit}</Text>
        <Text variant="subheading" weight="regular" tone="secondary">
          {limit === 1 ? 'pouch' : 'pouches'}
        </Text>
      </Row>
      <ProgressBar
        label="Used today"
        value={count}
        max={Math.max(limit, 1)}
        tone={isMet ? 'primary' : 'warning'}
      />
      <Text variant="small" tone="secondary">
        {standing}
      </Text>
    </Column>
  );
}

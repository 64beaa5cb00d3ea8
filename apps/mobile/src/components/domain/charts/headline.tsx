import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import { Column, Row } from '~/components/layout/stack';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';

const arrows = { down: ArrowDown, level: Equal, up: ArrowUp };

export interface Remark {
  text: string;
  direction?: keyof typeof arrows;
}

type Props = { figure: string; unit: string; remark: Remark };

/** A chart's one big figure. Going down is green; going up is stated, and not coloured. */
export function Headline({ figure, unit, remark: { text, direction } }: Props) {
  const tone = direction === 'down' ? 'good' : 'secondary';
  return (
    <Column gap={0} accessible role="group" aria-label={`${figure} ${unit}. ${text}`}>
      <Row align="baseline" wrap>
        <Text variant="title">{figure}</Text>
        <Text tone="secondary">{unit}</Text>
      </Row>
      <Row gap={4}>
        {direction && <Icon icon={arrows[direction]} size={14} tone={tone} />}
        <Text variant="small" weight="medium" tone={tone}>
          {text}
        </Text>
      </Row>
    </Column>
  );
}

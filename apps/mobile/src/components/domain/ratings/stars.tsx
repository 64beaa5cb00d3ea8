import { MAX_STARS } from '@pouch/shared/ratings/schemas';
import Star from 'lucide-react-native/icons/star';
import { Row } from '~/components/layout/stack';
import { Icon } from '~/components/ui/icon';
import { Touchable } from '~/components/ui/touchable';
import { formatCount, formatNumber } from '~/lib/format';

const STEPS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function StarIcon({ lit, size }: { lit: boolean; size: number }) {
  return <Icon icon={Star} size={size} filled={lit} tone={lit ? 'primary' : 'muted'} />;
}

export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={`${formatNumber(value)} of ${MAX_STARS} stars`} gap={4}>
      {STEPS.map((step) => (
        <StarIcon key={step} lit={step <= Math.round(value)} size={size} />
      ))}
    </Row>
  );
}

export function StarPicker({ value, onChange }: { value: number; onChange: (to: number) => void }) {
  return (
    <Row role="radiogroup" aria-label="Stars" gap={0} className="-ml-2">
      {STEPS.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-label={formatCount(step, 'star')}
          aria-checked={step === value}
          onPress={() => onChange(step)}
          className="items-center justify-center"
        >
          <StarIcon lit={step <= value} size={28} />
        </Touchable>
      ))}
    </Row>
  );
}

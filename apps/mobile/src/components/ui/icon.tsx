import { colors } from '@pouch/shared/design/tokens';
import type AnyIcon from 'lucide-react-native/icons/circle';
import { View } from 'react-native';
import type { Tone } from './text';
import { useTextScale } from './text-scale';

/** A default import from `lucide-react-native/icons/<name>`. */
export type Glyph = typeof AnyIcon;

type Props = { icon: Glyph; size?: number; tone?: Tone; filled?: boolean };

/** The largest icon must still fit its 44 pt target. */
const largestScale = 1.4;

/** Decoration only: the text or the control around it carries the name. */
export function Icon({ icon: Drawing, size = 20, tone = 'secondary', filled }: Props) {
  const scale = useTextScale(largestScale);
  return (
    <View aria-hidden>
      <Drawing size={size * scale} color={colors[tone]} fill={filled ? colors[tone] : 'none'} />
    </View>
  );
}

import { colors } from '@pouch/shared/design/tokens';
import type AnyIcon from 'lucide-react-native/icons/circle';
import { View } from 'react-native';
import type { Tone } from './text';

/** A default import from `lucide-react-native/icons/<name>`. */
export type Glyph = typeof AnyIcon;

type Props = { icon: Glyph; size?: number; tone?: Tone; filled?: boolean };

/** Decoration only: the text or the control around it carries the name. */
export function Icon({ icon: Drawing, size = 20, tone = 'secondary', filled }: Props) {
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[tone]} fill={filled ? colors[tone] : 'none'} />
    </View>
  );
}

import { colors } from '@pouch/shared/design/tokens';
import { ActivityIndicator } from 'react-native';
import type { Tone } from './text';

export function Spinner({
  label = 'Loading',
  tone = 'secondary',
}: {
  label?: string;
  tone?: Tone;
}) {
  return <ActivityIndicator aria-label={label} color={colors[tone]} />;
}

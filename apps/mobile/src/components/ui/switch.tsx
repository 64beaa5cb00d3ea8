import { colors } from '@pouch/shared/design/tokens';
import { Switch as NativeSwitch } from 'react-native';

// react-native-web colours the thumb of a switch that is on by a prop of its own.
const thumb = { thumbColor: colors.primary, activeThumbColor: colors.primary };

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, value, onChange, disabled }: Props) {
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.edge, true: colors.good }}
      ios_backgroundColor={colors.edge}
      {...thumb}
    />
  );
}

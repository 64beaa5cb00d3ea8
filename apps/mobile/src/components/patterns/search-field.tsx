import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Input, type InputProps } from '../ui/input';

type Props = Omit<InputProps, 'leading' | 'trailing'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...props }: Props) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} tone="muted" />}
      trailing={
        props.value ? (
          <IconButton icon={X} size={16} label="Clear" onPress={() => props.onChangeText('')} />
        ) : null
      }
      {...props}
    />
  );
}

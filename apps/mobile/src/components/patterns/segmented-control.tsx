import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export type ChoiceProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-md border border-line bg-card px-0.5"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="grow px-0.5 py-1"
          >
            <View className={cx('grow justify-center rounded-sm px-0.5', selected && 'bg-line')}>
              <Text
                variant="small"
                weight="medium"
                tone={selected ? 'primary' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

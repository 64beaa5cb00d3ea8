import { colors } from '@pouch/shared/design/tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { cx } from 'class-variance-authority';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Platform, View } from 'react-native';
import { formatClock, formatDay, uses24HourClock } from '~/lib/format';
import type { ClockInputProps } from './clock-input-props';
import { fieldSurface } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// Times are shown on a day on which no zone changed its clocks, so that every time exists.
const plainDay = new Date(2001, 0, 10);

export function ClockInput({ mode, label, value, onChange, min, max }: ClockInputProps) {
  const toDate = (reading: string) => parse(reading, patterns[mode], plainDay);
  const picker = {
    mode,
    value: toDate(value),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, patterns[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-touch items-start justify-center">
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          themeVariant="dark"
          accentColor={colors.limit}
        />
      </View>
    );
  }

  const shown = mode === 'date' ? formatDay(value, 'date') : formatClock(value);
  return (
    <Touchable
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock })}
      className={cx(fieldSurface, 'justify-center border-edge px-3')}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}

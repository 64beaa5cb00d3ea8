import { colors, fonts, typeScale } from '@pouch/shared/design/tokens';
import { cx } from 'class-variance-authority';
import { useState, type ReactNode } from 'react';
import { View, type TextInputProps, type TextStyle } from 'react-native';
import { BareInput } from './bare-input';
import { fieldSurface } from './field';

export const inputText = {
  color: colors.primary,
  fontFamily: fonts.regular,
  fontSize: typeScale.body.size,
};

const singleLine: TextStyle = { ...inputText, flex: 1, minWidth: 0, padding: 12 };
const multiLine: TextStyle = { ...singleLine, minHeight: 96, textAlignVertical: 'top' };

export type InputProps = Omit<TextInputProps, 'style' | 'className'> & {
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function Input({
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps & { invalid?: boolean }) {
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-secondary' : 'border-edge';
  return (
    <View className={cx(fieldSurface, 'flex-row items-center', invalid ? 'border-danger' : border)}>
      {leading ? <View className="-mr-1 pl-3">{leading}</View> : null}
      <BareInput
        aria-invalid={invalid}
        style={props.multiline ? multiLine : singleLine}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance="dark"
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

import { colors, radii } from '@pouch/shared/design/tokens';
import { useState } from 'react';
import type { ClockInputProps } from './clock-input-props';
import { inputText } from './input';

const style = {
  ...inputText,
  width: '100%',
  minHeight: 48,
  padding: '0 4px 0 10px',
  border: `1px solid ${colors.edge}`,
  borderRadius: radii.md,
  background: colors.raised,
};

export function ClockInput({ mode, label, value, onChange, min, max }: ClockInputProps) {
  // A half-typed value reads as empty. It stays here, so that callers only ever see whole ones.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      value={incomplete ? '' : value}
      min={min}
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      style={style}
      onChange={({ target }) => {
        setIncomplete(target.value === '');
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setIncomplete(false)}
    />
  );
}

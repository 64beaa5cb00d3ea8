import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../ui/icon';
import { Switch } from '../ui/switch';
import { Text, type Tone } from '../ui/text';
import { useIsCramped } from '../ui/text-scale';
import { Touchable } from '../ui/touchable';

const line = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-2.5';

type Content = {
  title: string;
  detail?: string;
  /** Shown at the right, such as a setting's current value. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  tone?: Tone;
};

type Props = Content & {
  onPress?: () => void;
  /** Makes a pressable row one choice among several, with a tick in place of the chevron. */
  selected?: boolean;
  /** Controls of its own, outside the pressable part. They replace the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
};

export function ListRow({ onPress, selected, trailing, disabled, ...content }: Props) {
  const isChoice = selected !== undefined;
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable
          role={isChoice ? 'radio' : 'button'}
          aria-checked={selected}
          disabled={disabled}
          onPress={() => onPress()}
          className={disabled ? `${line} opacity-40` : line}
        >
          <RowContent {...content} />
          {selected && <Icon icon={Check} size={18} tone="primary" />}
          {!isChoice && !trailing && <Icon icon={ChevronRight} size={16} tone="muted" />}
        </Touchable>
      ) : (
        <View className={line}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

type SwitchRowProps = Omit<Content, 'value'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps) {
  return (
    <ListRow
      {...content}
      trailing={
        <Switch label={content.title} value={value} onChange={onChange} disabled={disabled} />
      }
    />
  );
}

function RowContent({ title, detail, value, icon, leading, tone }: Content) {
  const isCramped = useIsCramped();
  return (
    <>
      {icon && !isCramped && <Icon icon={icon} tone={tone} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {value && isCramped ? (
          <Text variant="small" tone="secondary">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isCramped ? (
        <Text variant="small" tone="secondary" align="right" className="max-w-[50%]">
          {value}
        </Text>
      ) : null}
    </>
  );
}

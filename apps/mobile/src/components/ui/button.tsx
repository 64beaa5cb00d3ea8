import { cva, cx } from 'class-variance-authority';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon, type Glyph } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const button = cva('flex-row items-center justify-center gap-2 py-2 active:opacity-80', {
  variants: {
    variant: {
      primary: 'bg-primary',
      outline: 'border border-edge',
      quiet: '',
      danger: 'border border-danger/40 bg-danger/10',
    },
    size: {
      small: 'min-h-touch min-w-touch rounded-md px-3',
      regular: 'min-h-[52px] rounded-md px-4',
      large: 'min-h-[72px] rounded-lg px-4',
    },
  },
});

const tones = {
  primary: 'page',
  outline: 'primary',
  quiet: 'secondary',
  danger: 'danger',
} as const;
const labelVariants = { small: 'small', regular: 'body', large: 'subheading' } as const;
const iconSizes = { small: 16, regular: 18, large: 22 };
const pressTiming = { duration: 90 };

type Props = Omit<PressableProps, 'children' | 'className' | 'style' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: keyof typeof tones;
  size?: keyof typeof labelVariants;
  icon?: Glyph;
  busy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled,
  ...props
}: Props) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const tone = tones[variant];

  return (
    // Reanimated skips the animation when the system asks for reduced motion.
    <Animated.View style={pressStyle}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        className={cx(button({ variant, size }), disabled && 'opacity-40')}
        onPressIn={() => scale.set(withTiming(0.97, pressTiming))}
        onPressOut={() => scale.set(withTiming(1, pressTiming))}
        onPress={() => {
          onPress();
          void impactAsync(ImpactFeedbackStyle.Light);
        }}
        {...props}
      >
        {busy ? (
          <View aria-hidden>
            <Spinner tone={tone} />
          </View>
        ) : (
          icon && <Icon icon={icon} size={iconSizes[size]} tone={tone} />
        )}
        <Text variant={labelVariants[size]} weight="semibold" tone={tone} align="center">
          {label}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

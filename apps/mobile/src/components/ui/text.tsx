import { cva, cx, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

const text = cva('', {
  variants: {
    variant: {
      display: 'text-display tracking-[-2px]',
      title: 'text-title tracking-[-0.5px]',
      heading: 'text-heading tracking-[-0.3px]',
      subheading: 'text-subheading',
      strong: 'text-strong',
      body: 'text-body',
      small: 'text-small',
      caption: 'text-caption',
      label: 'text-caption uppercase tracking-[0.6px]',
    },
    weight: {
      regular: 'font-regular',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
    tone: {
      primary: 'text-primary',
      secondary: 'text-secondary',
      muted: 'text-muted',
      good: 'text-good',
      warning: 'text-warning',
      danger: 'text-danger',
      limit: 'text-limit',
      page: 'text-page',
    },
    align: { center: 'text-center', right: 'text-right' },
  },
});

type Variants = VariantProps<typeof text>;
type Variant = NonNullable<Variants['variant']>;
export type Tone = NonNullable<Variants['tone']>;

const usualWeight: Record<Variant, Variants['weight']> = {
  display: 'bold',
  title: 'bold',
  heading: 'bold',
  subheading: 'semibold',
  strong: 'semibold',
  body: 'regular',
  small: 'regular',
  caption: 'medium',
  label: 'semibold',
};

// Type that is already large grows less, as it does in the system's own text styles.
const largestScale: Partial<Record<Variant, number>> = {
  display: 1.2,
  title: 1.5,
  heading: 1.6,
  subheading: 1.75,
};

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = TextProps & Omit<Variants, 'variant'> & { variant?: Variant; grow?: boolean };

export function Text({
  variant = 'body',
  weight = usualWeight[variant],
  tone = variant === 'label' ? 'muted' : 'primary',
  align,
  grow,
  className,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      className={cx(
        text({ variant, weight, tone, align }),
        grow ? 'flex-1' : 'shrink',
        'web:min-w-0',
        className,
      )}
      style={[tabularFigures, style]}
      maxFontSizeMultiplier={largestScale[variant]}
      {...props}
    />
  );
}

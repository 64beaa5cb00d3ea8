import type { ComponentProps } from 'react';
import { Text } from '~/components/ui/text';
import { useTextScale } from '~/components/ui/text-scale';

/** Labels grow only as far as they fit. The readout and the figures beside them grow in full. */
const largestScale = 1.3;
const characterWidth = 7.2;

export function useAxisScale() {
  const scale = useTextScale(largestScale);
  return {
    lineHeight: 16 * scale,
    widthOf: (labels: string[]) =>
      Math.max(2, ...labels.map(({ length }) => length)) * characterWidth * scale,
  };
}

export function AxisText(props: ComponentProps<typeof Text>) {
  return (
    <Text
      aria-hidden
      variant="caption"
      weight="regular"
      tone="muted"
      numberOfLines={1}
      selectable={false}
      maxFontSizeMultiplier={largestScale}
      {...props}
    />
  );
}

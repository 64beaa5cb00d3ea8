import { colors } from '@pouch/shared/design/tokens';
import { ColorShader, Group, LinearGradient, RoundedRect } from '@shopify/react-native-skia';
import { useLayoutEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { barFill } from '../chart-colors';
import type { BarScene, BarShape } from '../scene';
import { LimitLine } from './limit-line';

const growth = { duration: 320, easing: Easing.out(Easing.cubic) };
const halfGap = 1;

export function BarShapes({ area, bars, limitPath }: BarScene) {
  return (
    <>
      <Group>
        <LinearGradient
          start={{ x: 0, y: area.top }}
          end={{ x: 0, y: area.baseline }}
          colors={barFill}
        />
        {bars.map((bar, index) => (
          <Bar key={`${index} of ${bars.length}`} {...bar} baseline={area.baseline} />
        ))}
      </Group>
      <LimitLine path={limitPath} left={area.left} />
    </>
  );
}

/** A tall rounded box that slides behind the baseline, so that one number animates it. */
function Bar({ x, width, top, cut, dimmed, baseline }: BarShape & { baseline: number }) {
  const y = useSharedValue(baseline);
  useLayoutEffect(() => y.set(withTiming(top, growth)), [y, top]);

  const box = { x, y, width, height: baseline * 2, r: Math.min(6, width / 2.5) };
  const between = (from: number, to: number) => ({
    x: x - 1,
    y: from,
    width: width + 2,
    height: Math.max(0, to - from),
  });
  return (
    <>
      <RoundedRect
        {...box}
        opacity={dimmed ? 0.45 : 1}
        clip={between(cut === null ? 0 : cut + halfGap, baseline)}
      />
      {cut !== null && (
        <RoundedRect {...box} clip={between(0, cut - halfGap)}>
          <ColorShader color={colors.warning} />
        </RoundedRect>
      )}
    </>
  );
}

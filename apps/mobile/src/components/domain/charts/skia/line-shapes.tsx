import { colors } from '@pouch/shared/design/tokens';
import { Circle, Group, LinearGradient, Path, Points } from '@shopify/react-native-skia';
import { useLayoutEffect } from 'react';
import { useDerivedValue, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { areaFill } from '../chart-colors';
import type { LineScene, Point } from '../scene';
import { LimitLine } from './limit-line';

/** Curves through the midpoints, which never swings past a value as a spline would. */
function smoothPath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${x} ${y}`;
      return next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
    })
    .join('');
}

export function LineShapes({ area, line, dots, marker, limitPath }: LineScene) {
  const path = smoothPath(line);
  const right = area.left + area.width;
  const height = area.baseline + 4;

  const revealed = useSharedValue(0);
  useLayoutEffect(
    () =>
      revealed.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 450 }))),
    [revealed, path],
  );
  const clip = useDerivedValue(() => ({ x: 0, y: 0, width: right * revealed.get(), height }));

  return (
    <>
      <Group clip={clip}>
        <Path path={`${path}V${area.baseline}H${line[0]?.x ?? 0}Z`}>
          <LinearGradient
            start={{ x: 0, y: area.top }}
            end={{ x: 0, y: area.baseline }}
            colors={areaFill}
          />
        </Path>
        <Points
          points={dots}
          mode="points"
          style="stroke"
          strokeWidth={3}
          strokeCap="round"
          color={colors.muted}
          opacity={0.55}
        />
        <LimitLine path={limitPath} left={area.left} />
        <Path
          path={path}
          style="stroke"
          strokeWidth={2.5}
          strokeCap="round"
          strokeJoin="round"
          color={colors.primary}
        />
      </Group>
      {marker && (
        <>
          <Circle c={marker} r={6.5} color={colors.card} />
          <Circle c={marker} r={4} color={colors.primary} />
        </>
      )}
    </>
  );
}

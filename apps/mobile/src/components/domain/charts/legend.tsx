import { SHADE_LEVELS } from '@pouch/shared/history/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '~/components/layout/stack';
import { Text } from '~/components/ui/text';
import { shadeColor } from './chart-colors';

const marks = {
  limit: (
    <View className="flex-row gap-[3px]">
      <View className="h-0.5 w-1.5 bg-limit" />
      <View className="h-0.5 w-1.5 bg-limit" />
    </View>
  ),
  over: <View className="h-2 w-2 rounded-full bg-warning" />,
  line: <View className="h-[3px] w-3.5 rounded-full bg-primary" />,
  dot: <View className="h-1 w-1 rounded-full bg-muted" />,
};

export const Caption = ({ children }: { children: string }) => (
  <Text variant="caption" weight="regular" tone="muted">
    {children}
  </Text>
);

export function Legend({ children }: { children: ReactNode }) {
  return <View className="shrink grow flex-row flex-wrap items-center gap-x-3">{children}</View>;
}

export function LegendKey({ mark, label }: { mark: keyof typeof marks; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {marks[mark]}
      <Caption>{label}</Caption>
    </View>
  );
}

/** Says where the limit line begins and ends, and is left out when there is no line. */
export function LimitKey({ limits }: { limits: (number | null)[] }) {
  const set = limits.filter((limit) => limit !== null);
  const [first, last] = [set[0], set.at(-1)];
  if (first === undefined) return null;
  return (
    <LegendKey
      mark="limit"
      label={first === last ? `Limit ${first}` : `Limit ${first} to ${last}`}
    />
  );
}

/** `step` is how many pouches each shade spans. */
export function ShadeLegend({ step }: { step: number }) {
  const brightest = (SHADE_LEVELS - 1) * step + 1;
  return (
    <Row
      gap={4}
      accessible
      role="img"
      aria-label={`Shades run from dark for no pouches to bright for ${brightest} or more`}
    >
      <Caption>0</Caption>
      {Array.from({ length: SHADE_LEVELS + 1 }, (_, level) => (
        <View
          key={level}
          className="h-3 w-3 rounded-[3px]"
          style={{ backgroundColor: shadeColor(level) }}
        />
      ))}
      <Caption>{`${brightest}+`}</Caption>
    </Row>
  );
}

import { steppedPath } from '@pouch/shared/history/axis';
import { type ChartProps, Plot, type Scale, type Slot } from './plot';
import type { LineScene } from './scene';

export interface LinePoint extends Slot {
  value: number;
  /** The single reading that the line smooths, drawn as a dot. */
  reading: number;
  limit: number | null;
}

export function LineChart({ points, ...chart }: ChartProps & { points: LinePoint[] }) {
  // The line sets the scale: a dot far above it is left out rather than flatten it.
  const linePeak = Math.max(...points.map(({ value, limit }) => Math.max(value, limit ?? 0)));
  const isShown = (reading: number) => reading <= linePeak * 1.5;
  const peak = Math.max(linePeak, ...points.map(({ reading }) => reading).filter(isShown));

  function sceneFor({ area, slotWidth, yOf, centreOf }: Scale): LineScene {
    const line = points.map(({ value }, index) => ({ x: centreOf(index), y: yOf(value) }));
    const limits = points.map(({ limit }) => (limit === null ? null : yOf(limit)));
    return {
      kind: 'line',
      area,
      line,
      dots: points.flatMap(({ reading }, index) =>
        isShown(reading) ? [{ x: centreOf(index), y: yOf(reading) }] : [],
      ),
      marker: line[chart.selected ?? line.length - 1],
      limitPath: steppedPath(limits, slotWidth),
    };
  }

  return <Plot {...chart} slots={points} peak={peak} sceneFor={sceneFor} />;
}

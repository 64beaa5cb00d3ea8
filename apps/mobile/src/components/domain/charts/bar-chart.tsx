import { steppedPath } from '@pouch/shared/history/axis';
import { type ChartProps, Plot, type Scale, type Slot } from './plot';
import type { BarScene } from './scene';

const widestBar = 30;
/** One pouch beside a day of 200 must still be seen, and so must one over the limit. */
const lowestBar = 3;

export interface Bar extends Slot {
  value: number;
  /** How much of the value is marked as over the limit. */
  over?: number;
  limit?: number | null;
}

/** The one bar chart, for Day, Week, Month and Cost. */
export function BarChart({ bars, ...chart }: ChartProps & { bars: Bar[] }) {
  function sceneFor({ area, slotWidth, yOf, centreOf }: Scale): BarScene {
    const width = Math.min(widestBar, slotWidth * 0.68);
    const limits = bars.map(({ limit = null }) => (limit === null ? null : yOf(limit)));
    return {
      kind: 'bars',
      area,
      limitPath: steppedPath(limits, slotWidth),
      bars: bars.map(({ value, over = 0 }, index) => {
        const cut = over > 0 ? yOf(value - over) : null;
        return {
          x: centreOf(index) - width / 2,
          width,
          top: value > 0 ? Math.min(yOf(value), (cut ?? area.baseline) - lowestBar) : area.baseline,
          cut,
          dimmed: chart.selected !== undefined && chart.selected !== index,
        };
      }),
    };
  }

  const peak = Math.max(...bars.map(({ value, limit }) => Math.max(value, limit ?? 0)));
  return <Plot {...chart} slots={bars} peak={peak} sceneFor={sceneFor} />;
}

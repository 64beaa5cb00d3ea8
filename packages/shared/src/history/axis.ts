const MOST_STEPS = 4;
const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Round values from 0 to just past the peak. No step is below `finest`, a power of ten. */
export function ticksUpTo(peak: number, finest = 1): number[] {
  const units = Math.max(peak / finest, MOST_STEPS - 1);
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(units / MOST_STEPS)));
  const step = magnitude * (ROUND_STEPS.find((n) => n * magnitude * MOST_STEPS >= units) ?? 10);
  return Array.from({ length: Math.ceil(units / step) + 1 }, (_, index) => index * step * finest);
}

/** Which of `count` equal slots across `width` holds `x`. Past an edge it is the outermost. */
export const slotAt = (x: number, width: number, count: number) =>
  Math.max(0, Math.min(count - 1, Math.floor((x / width) * count)));

/** An SVG path that is level across each slot, joins neighbours upright and skips null slots. */
export function steppedPath(levels: readonly (number | null)[], slotWidth: number): string {
  return levels
    .map((y, index) => {
      if (y === null) return '';
      const start = (levels[index - 1] ?? null) === null ? `M${index * slotWidth} ${y}` : `V${y}`;
      return `${start}H${(index + 1) * slotWidth}`;
    })
    .join('');
}

import type { Measure } from '@pouch/shared/history/usage';
import { ChipGroup } from '~/components/patterns/chip-group';

const options = [
  { value: 'pouches', label: 'Pouches' },
  { value: 'nicotine', label: 'Nicotine, mg' },
] as const;

export type MeasureProps = { measure: Measure; onMeasure: (measure: Measure) => void };

export function MeasureSwitch({ measure, onMeasure }: MeasureProps) {
  return <ChipGroup label="Measure" options={options} value={measure} onChange={onMeasure} />;
}

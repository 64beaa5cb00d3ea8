import { type Day, type DayRange, monthOf } from '@pouch/shared/days';
import { eachMonth } from '@pouch/shared/history/periods';
import { Section } from '~/components/layout/section';
import { ChipGroup } from '~/components/patterns/chip-group';
import { formatDay } from '~/lib/format';

type Props = { range: DayRange; day: Day; onPick: (firstOfMonth: Day) => void };

/** Every month of the history, the latest year first. */
export function MonthPicker({ range, day, onPick }: Props) {
  const years = new Map<string, Day[]>();
  for (const month of eachMonth(range)) {
    const year = month.slice(0, 4);
    years.set(year, [...(years.get(year) ?? []), month]);
  }
  return [...years].reverse().map(([year, months]) => (
    <Section key={year} label={year}>
      <ChipGroup
        label={year}
        options={months.map((value) => ({ value, label: formatDay(value, 'monthShort') }))}
        value={monthOf(day).from}
        onChange={onPick}
      />
    </Section>
  ));
}

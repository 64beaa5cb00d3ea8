import { type Day, type DayRange, monthOf } from '@pouch/shared/days';
import { eachMonth } from '@pouch/shared/history/periods';
import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { ChipGroup } from '~/components/patterns/chip-group';
import { formatDay } from '~/lib/format';

type Props = { range: DayRange; day: Day; onPick: (firstOfMonth: Day) => void };

const yearOf = (day: Day) => day.slice(0, 4);

/** The years of the history, the latest first, and the months of one. */
export function MonthPicker({ range, day, onPick }: Props) {
  const [year, setYear] = useState(yearOf(day));
  const months = eachMonth(range);
  const years = [...new Set(months.map(yearOf))].reverse();

  return (
    <>
      <Section label="Year">
        <ChipGroup
          label="Year"
          options={years.map((value) => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      </Section>
      <Section label="Month">
        <ChipGroup
          label={year}
          options={months
            .filter((month) => yearOf(month) === year)
            .map((value) => ({ value, label: formatDay(value, 'monthShort') }))}
          value={monthOf(day).from}
          onChange={onPick}
        />
      </Section>
    </>
  );
}

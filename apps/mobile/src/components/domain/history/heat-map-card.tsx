import { type Day, weekdayOf } from '@pouch/shared/days';
import { slotAt } from '@pouch/shared/history/axis';
import { shadeOf, shadeStepOf, weekdaysFrom } from '@pouch/shared/history/calendar';
import { weekdayHoursOf } from '@pouch/shared/history/trend';
import { busiestOf } from '@pouch/shared/history/usage';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Column } from '~/components/layout/stack';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { firstWeekday } from '~/lib/first-weekday';
import { formatDay, formatHour, formatPouches } from '~/lib/format';
import { AxisText, useAxisScale } from '../charts/axis-text';
import { shadeColor } from '../charts/chart-colors';
import { Drawing } from '../charts/drawing';
import { ShadeLegend } from '../charts/legend';
import { Measured } from '../charts/measured';
import { Readout } from '../charts/readout';
import { Scrub } from '../charts/scrub';
import { joinFacts } from './wording';

const hoursInDay = 24;
const rowHeight = 24;
const height = 7 * rowHeight;
const weekdays = weekdaysFrom(firstWeekday).map((day) => ({
  weekday: weekdayOf(day),
  name: formatDay(day, 'weekday'),
  label: formatDay(day, 'weekdayShort'),
}));

/** Cells are numbered along the rows. */
const rowOf = (cell: number) => Math.floor(cell / hoursInDay);
const hourOf = (cell: number) => cell % hoursInDay;
const momentOf = (cell: number) => `${weekdays[rowOf(cell)]?.name} at ${formatHour(hourOf(cell))}`;

function describeRow(name: string, hours: number[]) {
  const used = hours.map((count, hour) => count > 0 && `${count} at ${formatHour(hour)}`);
  return `${name}: ${used.filter(Boolean).join(', ') || 'no pouches'}`;
}

export function HeatMapCard({ days }: { days: { day: Day; hours: number[] }[] }) {
  const { widthOf, lineHeight } = useAxisScale();
  const [selected, setSelected] = useState<number>();
  const rows = useMemo(() => {
    const byWeekday = weekdayHoursOf(days);
    return weekdays.map((row) => ({ ...row, hours: byWeekday[row.weekday] ?? [] }));
  }, [days]);
  const counts = rows.flatMap(({ hours }) => hours);
  const step = shadeStepOf(counts);
  const busiest = busiestOf(counts);
  const left = widthOf(weekdays.map(({ label }) => label)) + 12;

  function mapAcross(fullWidth: number) {
    const width = fullWidth - left;
    const cellWidth = width / hoursInDay;
    const select = (x: number, y: number) =>
      setSelected(slotAt(y, height, 7) * hoursInDay + slotAt(x - left, width, hoursInDay));
    const cells = counts.map((count, cell) => ({
      x: left + hourOf(cell) * cellWidth + 1,
      y: rowOf(cell) * rowHeight + 1,
      width: cellWidth - 2,
      height: rowHeight - 2,
      color: shadeColor(shadeOf(count, step)),
    }));
    return (
      <>
        <Drawing scene={{ kind: 'cells', radius: 3, cells }} />
        <Scrub onDrag={select} onTap={select}>
          {() =>
            rows.map(({ name, label, hours }) => (
              <View
                key={name}
                accessible
                role="img"
                aria-label={describeRow(name, hours)}
                className="justify-center"
                style={{ height: rowHeight }}
              >
                <AxisText>{label}</AxisText>
              </View>
            ))
          }
        </Scrub>
        {selected !== undefined && (
          <View
            className="pointer-events-none absolute rounded-xs border-2 border-limit"
            style={{
              left: left + hourOf(selected) * cellWidth - 1,
              top: rowOf(selected) * rowHeight - 1,
              width: cellWidth + 2,
              height: rowHeight + 2,
            }}
          />
        )}
        <View className="mt-1.5 flex-row" style={{ marginLeft: left }}>
          {[0, 6, 12, 18].map((hour) => (
            <AxisText key={hour} grow>
              {formatHour(hour)}
            </AxisText>
          ))}
        </View>
      </>
    );
  }

  return (
    <Card>
      <Column gap={4}>
        <Text role="heading" variant="label">
          When you use most
        </Text>
        <Text variant="subheading">{busiest ? momentOf(busiest.index) : 'No pouches'}</Text>
        <Readout
          text={
            selected === undefined
              ? undefined
              : joinFacts(momentOf(selected), formatPouches(counts[selected] ?? 0))
          }
          position={hourOf(selected ?? 0) / hoursInDay}
          hint="Tap an hour for its count"
        />
        <Measured height={height + 6 + lineHeight}>{mapAcross}</Measured>
      </Column>
      <ShadeLegend step={step} />
    </Card>
  );
}

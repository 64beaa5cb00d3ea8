import type { Day } from '@pouch/shared/days';
import { radii } from '@pouch/shared/design/tokens';
import { type CalendarDay, weekdaysFrom } from '@pouch/shared/history/calendar';
import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';
import { Text } from '~/components/ui/text';
import { firstWeekday } from '~/lib/first-weekday';
import { formatDay, formatPouches } from '~/lib/format';
import { dayOfMonth } from '../charts/axis-labels';
import { AxisText } from '../charts/axis-text';
import { isLightShade, shadeColor } from '../charts/chart-colors';
import { Drawing, useEngine } from '../charts/drawing';
import { Measured } from '../charts/measured';
import { joinFacts } from './wording';

const rowHeight = 50;
const inset = 3;
/** The canvas always has room for the longest month, so that paging never resizes it. */
const mostRows = 6;
const weekdays = weekdaysFrom(firstWeekday);

type Props = {
  days: CalendarDay[];
  rows: number;
  today: Day;
  selected: Day;
  onSelect: (day: Day) => void;
};

export function CalendarGrid({ days, rows, today, selected, onSelect }: Props) {
  const isDrawn = useEngine(({ engine }) => engine !== undefined);
  // After a flight west, an entry can lie on a day that has not begun here.
  const isOpen = ({ day, count }: CalendarDay) => day <= today || count > 0;

  function gridAcross(fullWidth: number) {
    const width = fullWidth / 7;
    const cells = days.filter(isOpen).map(({ row, column, shade }) => ({
      x: column * width + inset,
      y: row * rowHeight + inset,
      width: width - 2 * inset,
      height: rowHeight - 2 * inset,
      color: shadeColor(shade),
    }));
    return (
      <>
        <View className="pointer-events-none" style={{ height: mostRows * rowHeight }}>
          <Drawing scene={{ kind: 'cells', radius: radii.md, cells }} />
        </View>
        {days.map((cell) => {
          const { day, row, column, count, over, shade } = cell;
          const open = isOpen(cell);
          const onLight = isDrawn && isLightShade(shade);
          return (
            <Pressable
              key={row * 7 + column}
              role="button"
              aria-label={joinFacts(
                formatDay(day, 'long'),
                day === today && 'today',
                open && formatPouches(count),
                over > 0 && `${over} over`,
                day === selected && 'selected',
              )}
              disabled={!open}
              onPress={() => onSelect(day)}
              className={cx(
                'absolute items-center justify-center rounded-[13px] border-2 active:opacity-60',
                day === selected ? 'border-limit' : 'border-transparent',
              )}
              style={{ left: column * width, top: row * rowHeight, width, height: rowHeight }}
            >
              <Text
                variant="small"
                weight={day === today ? 'bold' : 'medium'}
                tone={onLight ? 'page' : count > 0 ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.6}
                selectable={false}
              >
                {dayOfMonth(day)}
              </Text>
              {day === today && (
                <View
                  className={cx(
                    'absolute bottom-2 h-0.5 w-3 rounded-full',
                    onLight ? 'bg-page' : 'bg-primary',
                  )}
                />
              )}
              {over > 0 && (
                <View className="absolute right-1 top-1 h-2.5 w-2.5 rounded-full border border-page bg-warning" />
              )}
            </Pressable>
          );
        })}
      </>
    );
  }

  return (
    <View role="group" aria-label="Calendar" className="gap-1">
      <View className="flex-row">
        {weekdays.map((day) => (
          <AxisText key={day} align="center" grow>
            {formatDay(day, 'weekdayShort')}
          </AxisText>
        ))}
      </View>
      <Measured height={rows * rowHeight}>{gridAcross}</Measured>
    </View>
  );
}

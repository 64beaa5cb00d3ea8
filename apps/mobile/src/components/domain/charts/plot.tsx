import { slotAt, ticksUpTo } from '@pouch/shared/history/axis';
import { cx } from 'class-variance-authority';
import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';
import { AxisText, useAxisScale } from './axis-text';
import { Drawing } from './drawing';
import { Measured } from './measured';
import { Readout } from './readout';
import type { PlotArea, Scene } from './scene';
import { Scrub } from './scrub';

const top = 12;
const baseline = 196;
const labelGap = 8;
const markerRoom = 4;
/** A long line gets a stop for every few points, so that a screen reader can get through it. */
const mostStops = 31;

export interface Slot {
  /** The exact value in words, for the readout and for screen readers. */
  description: string;
  label?: string;
  /** Stands out on the axis, as today does. */
  current?: boolean;
}

export interface ChartProps {
  name: string;
  formatTick: (value: number) => string;
  /** The smallest step of the axis. */
  finest?: number;
  selected: number | undefined;
  onSelect: (index: number) => void;
}

export interface Scale {
  area: PlotArea;
  slotWidth: number;
  yOf: (value: number) => number;
  centreOf: (index: number) => number;
}

type Props = ChartProps & { slots: Slot[]; peak: number; sceneFor: (scale: Scale) => Scene };

/** Axes, readout and touch handling around a drawing of values in equal slots. */
export function Plot({ name, slots, peak, sceneFor, selected, onSelect, ...axis }: Props) {
  const { lineHeight, widthOf } = useAxisScale();
  const ticks = ticksUpTo(peak, axis.finest);
  const left = widthOf(ticks.map(axis.formatTick)) + labelGap;
  const yOf = (value: number) => baseline - (value / (ticks.at(-1) ?? 1)) * (baseline - top);
  const stride = Math.ceil(slots.length / mostStops);

  function select(index: number) {
    if (index === selected) return;
    onSelect(index);
    void selectionAsync();
  }

  function plotAcross(fullWidth: number) {
    const width = fullWidth - left - markerRoom;
    const slotWidth = width / slots.length;
    const centreOf = (index: number) => left + (index + 0.5) * slotWidth;
    const area = { left, top, width, baseline };
    return (
      <>
        {ticks.map((tick, index) => (
          <View
            key={index}
            className="absolute inset-x-0 flex-row items-center"
            style={{ top: yOf(tick) - lineHeight / 2 + 0.5, height: lineHeight }}
          >
            <AxisText style={{ width: left }}>{axis.formatTick(tick)}</AxisText>
            <View className={cx('h-px flex-1', tick === 0 ? 'bg-edge' : 'bg-line')} />
          </View>
        ))}
        {selected !== undefined && (
          <View
            className="absolute top-0 w-0.5 bg-edge"
            style={{ left: centreOf(selected) - 1, height: baseline }}
          />
        )}
        <Drawing scene={sceneFor({ area, slotWidth, yOf, centreOf })} />
        {slots.map(({ label, current }, index) => {
          if (!label) return null;
          const room = widthOf([label]) + 12;
          const centred = centreOf(index) - room / 2;
          const strong = selected === undefined ? current : selected === index;
          return (
            <AxisText
              key={index}
              align="center"
              tone={strong ? 'primary' : 'muted'}
              weight={strong ? 'semibold' : 'regular'}
              className="absolute"
              style={{
                top: baseline + labelGap,
                left: Math.min(centred, fullWidth + 12 - room),
                width: room,
              }}
            >
              {label}
            </AxisText>
          );
        })}
        <Scrub
          className="absolute inset-y-0 flex-row"
          style={{ left, width }}
          onDrag={(x) => select(slotAt(x, width, slots.length))}
        >
          {(dragging) =>
            slots.map(({ description }, index) =>
              (slots.length - 1 - index) % stride === 0 ? (
                <Pressable
                  key={index}
                  role="button"
                  aria-label={description}
                  className="flex-1"
                  onPress={() => !dragging && select(index)}
                />
              ) : null,
            )
          }
        </Scrub>
      </>
    );
  }

  return (
    <View role="group" aria-label={name}>
      <Readout
        text={selected === undefined ? undefined : slots[selected]?.description}
        position={0.08 + (0.9 * ((selected ?? 0) + 0.5)) / slots.length}
        hint={peak > 0 ? 'Tap or drag for exact values' : ''}
      />
      <Measured height={baseline + labelGap + lineHeight}>{plotAcross}</Measured>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Less than the pager needs to begin a swipe (8 on Android, 10 on iOS), so the chart wins. */
const dragStart = 5;
const scrollStart = 10;

type Props = Pick<ViewProps, 'style' | 'className'> & {
  onDrag: (x: number, y: number) => void;
  onTap?: (x: number, y: number) => void;
  children: ReactNode;
};

/** Follows a sideways drag, and leaves an upright one to the page. */
export function Scrub({ onDrag, onTap, children, ...view }: Props) {
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .activeOffsetX([-dragStart, dragStart])
    .failOffsetY([-scrollStart, scrollStart])
    .onUpdate(({ x, y }) => onDrag(x, y));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .maxDistance(scrollStart)
    .onStart(({ x, y }) => onTap?.(x, y));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} {...view}>
        {children}
      </View>
    </GestureDetector>
  );
}

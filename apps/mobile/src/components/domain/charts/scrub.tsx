import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Less than the pager needs to begin a swipe (8 on Android, 10 on iOS), so the chart wins. */
const dragStart = 5;
const scrollStart = 10;

type Props = Pick<ViewProps, 'style' | 'className'> & {
  onDrag: (x: number, y: number) => void;
  onTap?: (x: number, y: number) => void;
  /** Buttons inside must rest during a drag, or a mouse drag ends as a click on the first. */
  children: (dragging: boolean) => ReactNode;
};

/** Follows a sideways drag, and leaves an upright one to the page. */
export function Scrub({ onDrag, onTap, children, ...view }: Props) {
  const [dragging, setDragging] = useState(false);
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .activeOffsetX([-dragStart, dragStart])
    .failOffsetY([-scrollStart, scrollStart])
    .onStart(() => setDragging(true))
    .onUpdate(({ x, y }) => onDrag(x, y))
    .onEnd(({ x, y }, finished) => {
      if (finished) onDrag(x, y);
      setTimeout(() => setDragging(false));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .maxDistance(scrollStart)
    .onStart(({ x, y }) => onTap?.(x, y));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} {...view}>
        {children(dragging)}
      </View>
    </GestureDetector>
  );
}

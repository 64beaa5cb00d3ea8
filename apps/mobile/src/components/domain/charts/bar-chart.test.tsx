import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BarChart } from './bar-chart';

// Skia's own components, without the native canvas. Jest cannot run `import()`.
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual(
    '@shopify/react-native-skia/lib/commonjs/renderer/components/shapes/RoundedRect',
  ),
  ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/renderer/components/shapes/Path'),
  ...{ Canvas: 'Canvas', Group: 'Group', LinearGradient: 'LinearGradient' },
  ...{ ColorShader: 'ColorShader', DashPathEffect: 'DashPathEffect' },
}));
jest.mock('./load-engine', () => ({
  loadEngine: () => Promise.resolve(jest.requireActual('./skia/scene-canvas')),
}));

const bars = [
  { value: 6, limit: 9, description: 'Monday, 6' },
  { value: 12, limit: 9, over: 3, description: 'Tuesday, 12' },
  { value: 0, limit: 6, description: 'Wednesday, 0' },
];

function Chart() {
  const [selected, onSelect] = useState<number>();
  return (
    <GestureHandlerRootView>
      <BarChart name="Week" formatTick={String} {...{ bars, selected, onSelect }} />
    </GestureHandlerRootView>
  );
}

async function openChart() {
  render(<Chart />);
  fireEvent(screen.getByTestId('measured'), 'layout', { nativeEvent: { layout: { width: 330 } } });
  await act(() => Promise.resolve());
}

const shapes = <Props,>(type: string) =>
  screen.UNSAFE_root.findAll((node) => node.type === type).map((node) => node.props as Props);

test('Skia is given bars to scale, the part over the limit, and the stepped line', async () => {
  await openChart();
  type Box = { y: { value: number }; clip: { y: number; height: number } };
  const boxes = shapes<Box>('skRRect');
  // 12 pouches span the 184 points above the baseline at 196.
  expect(boxes.map(({ y }) => y.value)).toEqual([104, 12, 12, 196]);
  expect(boxes[1]?.clip.y).toBe(59);
  expect(boxes[2]?.clip).toMatchObject({ y: 0, height: 57 });
  expect(shapes<{ path: string }>('skPath')[0]?.path).toMatch(/^M0 58H.*V104H[\d.]+$/);
});

test('a press or a drag shows the exact value', async () => {
  await openChart();
  fireEvent.press(screen.getByRole('button', { name: 'Tuesday, 12' }));
  expect(screen.getByText('Tuesday, 12')).toBeTruthy();

  await act(async () => {
    fireGestureHandler(getByGestureTestId('scrub'), [
      { state: State.BEGAN, x: 10 },
      { state: State.ACTIVE, x: 20 },
      { state: State.END, x: 900 },
    ]);
    await new Promise((resolve) => setTimeout(resolve));
  });
  expect(screen.getByText('Wednesday, 0')).toBeTruthy();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '~/components/ui/toast';
import { openEntrySheet } from '../entries/entry-sheet';
import { LogControls } from './log-controls';

const mockLogbook = { isRepeatTap: () => false, add: jest.fn() };

jest.mock('~/hooks/use-account', () => ({
  useAccount: () => ({ logbook: mockLogbook }),
  useMe: () => ({ products: [] }),
}));
jest.mock('~/hooks/use-profile-change', () => ({ useProfileChange: () => ({ profile: {} }) }));
jest.mock('../entries/entry-sheet', () => ({ openEntrySheet: jest.fn() }));
jest.mock('../products/product-chooser', () => ({ ProductChooser: () => null }));
jest.useFakeTimers();

function renderLogButton() {
  render(
    <>
      <LogControls />
      <ToastHost />
    </>,
  );
  return screen.getByRole('button', { name: 'Log pouch' });
}

test('a screen reader reaches the picker without a long press', () => {
  const button = renderLogButton();
  const [{ name }] = button.props.accessibilityActions;
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: name } });
  expect(openEntrySheet).toHaveBeenCalledTimes(1);
  expect(mockLogbook.add).not.toHaveBeenCalled();
});

test('Undo waits for the commit and lasts 5 s, and a full disk is told in plain words', async () => {
  const button = renderLogButton();
  let commit = (_entry: object) => {};
  mockLogbook.add.mockReturnValueOnce(new Promise((resolve) => (commit = resolve)));
  await act(async () => fireEvent.press(button));
  expect(screen.queryByText('Undo')).toBeNull();

  await act(async () => commit({ id: 'first' }));
  await act(() => jest.advanceTimersByTimeAsync(4900));
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(600));
  expect(screen.queryByText('Undo')).toBeNull();

  mockLogbook.add.mockRejectedValueOnce(new Error('SQLITE_FULL: database or disk is full'));
  await act(async () => fireEvent.press(button));
  expect(screen.getByText(/could not be saved. Free some space/)).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

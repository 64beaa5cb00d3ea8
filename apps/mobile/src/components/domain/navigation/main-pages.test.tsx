import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { androidBackButton } from '../../../../jest/android-back';
import { MainPages } from './main-pages';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const page = (name: string) => (active: boolean) => (
  <Text>{`${name} ${active ? 'shown' : 'waiting'}`}</Text>
);
const mountedPages = () =>
  screen
    .getAllByText(/shown|waiting/, { includeHiddenElements: true })
    .map((text) => text.props.children);

function renderPages() {
  const pages = { History: page('history'), Home: page('home'), Friends: page('friends') };
  render(<MainPages userName="Ada" pages={pages} />);
  return screen.UNSAFE_getByType(PagerView);
}

test('a swipe mounts the neighbours of Home and moves the pill', () => {
  const pager = renderPages();
  expect(mountedPages()).toEqual(['home shown']);

  fireEvent(pager, 'pageScrollStateChanged', { nativeEvent: { pageScrollState: 'dragging' } });
  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 2 } });
  expect(mountedPages()).toEqual(['history waiting', 'home waiting', 'friends shown']);
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Friends');
});

test("a pill turns the pager, and Android's back button returns to Home before it leaves", () => {
  const pressBack = androidBackButton();
  const setPage = jest.spyOn(renderPages().instance, 'setPage').mockImplementation();

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  expect(setPage).toHaveBeenLastCalledWith(0);
  expect(mountedPages()).toEqual(['history shown', 'home waiting']);

  const hasBackButton = Platform.OS === 'android';
  expect(pressBack()).toBe(hasBackButton);
  expect(setPage).toHaveBeenLastCalledWith(hasBackButton ? 1 : 0);
  expect(pressBack()).toBe(false);
});

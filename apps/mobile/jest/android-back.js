const { act } = require('@testing-library/react-native');
const { BackHandler } = require('react-native');

/** Returns a function that presses the back button and says whether the app took the press. */
exports.androidBackButton = () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => {
    let taken = false;
    act(() => {
      taken = [...handlers].reverse().some((handler) => handler());
    });
    return taken;
  };
};

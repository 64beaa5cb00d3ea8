import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import appConfig from '../../app.config';
import { openGooglePage, returnAddress } from './google-page';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAGE = 'https://issuer.example/authorize';
beforeEach(() => jest.clearAllMocks());

test("the browser returns to the app's own scheme, and the return route opens once", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `${returnAddress()}?code=a-b_c` });
  await openGooglePage(PAGE);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(PAGE, `${appConfig.scheme}://google`);
  const pushed = [{ pathname: '/google', params: { code: 'a-b_c' } }];
  expect(router.push.mock.calls.flat()).toEqual(Platform.OS === 'ios' ? pushed : []);
});

test.each([{ type: 'cancel' }, { type: 'dismiss' }, { type: 'success', url: returnAddress() }])(
  'a browser that ends with %j leaves Welcome as it is',
  async (result) => {
    openAuthSessionAsync.mockResolvedValue(result);
    await openGooglePage(PAGE);
    expect(router.push).not.toHaveBeenCalled();
  },
);

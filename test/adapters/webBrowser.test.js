import { Platform } from 'react-native';

jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      supportUrl: 'https://example.com/support',
      appStoreReviewUrl: 'https://example.com/ios-review',
      playStoreReviewUrl: 'https://example.com/android-review',
    },
  },
}));

// expo-web-browser resolves its native module on import, so the module is registered first.
const openBrowserAsync = jest.fn();
globalThis.expo.modules.ExpoWebBrowser = { openBrowserAsync };
const { openLink } = require('../../store/device/webBrowserAdapter');

beforeEach(() => {
  openBrowserAsync.mockReset();
});

test('opens the configured support page', async () => {
  await openLink('support');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/support', expect.anything());
});

test("opens the review page of this platform's store", async () => {
  await openLink('review');

  expect(openBrowserAsync).toHaveBeenCalledWith(`https://example.com/${Platform.OS}-review`, expect.anything());
});

test('rejects when the device has no browser', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(openLink('support')).rejects.toThrow('No matching browser activity found');
});

import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

import {browser} from './browser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {isAvailable: jest.fn(), open: jest.fn()},
}));

const PAGE_URL = 'https://vetiver.example/terms';
const CALENDAR_URL = 'webcal://vetiver.example/calendars/token.ics';

test('a page opens in the in-app browser', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(true);

  await browser.openPage(PAGE_URL);

  expect(InAppBrowser.open).toHaveBeenCalledWith(PAGE_URL, expect.anything());
});

test('the in-app browser opens as an animated sheet', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(true);

  await browser.openPage(PAGE_URL);

  const [, options] = InAppBrowser.open.mock.lastCall;
  expect(options).toMatchObject({animated: true, modalEnabled: true});
});

test("without Custom Tabs, a page opens in the phone's browser", async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);

  await browser.openPage(PAGE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

test('an external URL that an app handles resolves to true', async () => {
  expect(await browser.openExternalUrl(CALENDAR_URL)).toBe(true);
});

test('an external URL that no app handles resolves to false', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  expect(await browser.openExternalUrl(CALENDAR_URL)).toBe(false);
});

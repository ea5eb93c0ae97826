import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {name: 'work.csv', mimeType: 'text/csv', text: '\uFEFFBaño,€,💆'};
const LINK = 'https://vetiver.example/calendars/token.ics';

const getShareOptions = () => Share.open.mock.lastCall[0];

const dismissShareSheet = async ({failOnCancel = true}) => {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {dismissedAction: true, success: false};
};

test('a file is shared as UTF-8, with its byte order mark', async () => {
  await sharing.shareFile(FILE);

  expect(getShareOptions().urls).toEqual([
    `data:text/csv;base64,${Buffer.from(FILE.text).toString('base64')}`,
  ]);
});

test('a file is named through the option that both platforms use unchanged', async () => {
  await sharing.shareFile(FILE);

  expect(getShareOptions().filenames).toEqual(['work.csv']);
});

test("a file is written to the app's internal storage", async () => {
  await sharing.shareFile(FILE);

  expect(getShareOptions().useInternalStorage).toBe(true);
});

test('a link is shared as a URL', async () => {
  await sharing.shareLink(LINK);

  expect(getShareOptions().url).toBe(LINK);
});

test.each([
  ['shareFile', FILE],
  ['shareLink', LINK],
])('%s resolves when the sheet is dismissed', async (methodName, item) => {
  Share.open.mockImplementationOnce(dismissShareSheet);

  await expect(sharing[methodName](item)).resolves.toBeUndefined();
});

test('shareFile rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(sharing.shareFile(FILE)).rejects.toThrow('not_available');
});

import {resolveTimeZone} from './timeZones';

test('a known zone is kept', () => {
  expect(resolveTimeZone('Asia/Dubai')).toBe('Asia/Dubai');
});

test("a zone that the device lacks becomes the device's zone", () => {
  expect(resolveTimeZone('Europe/Unknown')).toBe('Europe/Berlin');
});

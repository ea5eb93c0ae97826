import {buildExportFile, getDecimalSeparator} from './exportFile';
import {getPeriod} from './period';

const DECEMBER = getPeriod('month', '2026-12-15');

test.each([
  ['stripped', 'Date'],
  ['kept', '\uFEFFDate'],
])('the file has one byte order mark when the platform has %s it', (_, csv) => {
  expect(buildExportFile(csv, DECEMBER).text).toBe('\uFEFFDate');
});

test.each([
  ['week', 'Vetiver-work-2026-12-14_2026-12-20.csv'],
  ['month', 'Vetiver-work-2026-12.csv'],
  ['year', 'Vetiver-work-2026.csv'],
])('the file of a %s is named %s', (unit, expectedName) => {
  expect(buildExportFile('', getPeriod(unit, '2026-12-15')).name).toBe(
    expectedName,
  );
});

test("the name includes the spa's, without reserved characters", () => {
  expect(buildExportFile('', DECEMBER, 'Baño 24/7: Sur').name).toBe(
    'Vetiver-work-2026-12-Baño-24-7-Sur.csv',
  );
});

test('the name fits the limit of a file system', () => {
  const {name} = buildExportFile('', DECEMBER, '💆'.repeat(120));

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test.each([
  ['en-US', '.'],
  ['es-MX', '.'],
  ['es-ES', ','],
])('the decimal separator of %s is "%s"', (languageTag, expectedSeparator) => {
  expect(getDecimalSeparator({languageTag})).toBe(expectedSeparator);
});

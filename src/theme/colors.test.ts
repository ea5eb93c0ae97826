import {darkColors, lightColors, tones} from './colors';

const getLuminance = hexColor => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstColor, secondColor) => {
  const luminances = [firstColor, secondColor].map(
    color => getLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_name, colors) => {
  test.each([
    ...Object.values(tones).map(({foreground, background}) => [
      foreground,
      background,
    ]),
    ...['text', 'textSecondary', 'primary', 'error'].flatMap(foreground => [
      [foreground, 'surface'],
      [foreground, 'background'],
    ]),
    ['onBrand', 'brand'],
    ['onBrand', 'brandStrong'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

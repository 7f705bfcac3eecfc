import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, SPORT_COLORS, TONES } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const [darker, lighter] = colorPair.map(calculateLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5:1 in the %s appearance', (_, colors) => {
  const colorPairs = [
    ...Object.values(TONES).map(({ foreground, background }) => [colors[foreground], colors[background]]),
    ...AVATAR_COLORS.map(({ foreground, background }) => [foreground, background]),
    ...Object.values(SPORT_COLORS).map((sportColor) => [colors.onFillMuted, sportColor]),
    ...[colors.background, colors.surface, colors.linkTint].map((background) => [
      colors.textMuted,
      background,
    ]),
  ];

  expect(colorPairs.filter(hasLowContrast)).toEqual([]);
});

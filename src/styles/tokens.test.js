import { COLORS } from './tokens.js';

/** Relative luminance and contrast ratio, as WCAG 2 defines them. */
const getLuminance = hex => {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (first, second) => {
  const luminances = [first, second].map(name => getLuminance(COLORS[name]) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const ACCENTS = ['primary', 'success', 'warning', 'error', 'info'];
const BACKGROUNDS = ['surface', 'background', ...ACCENTS.map(accent => `${accent}Tint`)];

const TEXT_PAIRS = [
  ...BACKGROUNDS.flatMap(background => [
    ['text', background],
    ['secondaryText', background],
  ]),
  ...ACCENTS.flatMap(accent => [
    [accent, 'surface'],
    [accent, 'background'],
    [accent, `${accent}Tint`],
  ]),
  ['secondaryText', 'divider'],
  ['illustrationTint', 'text'],
];

test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

import {DARK_COLORS, LIGHT_COLORS} from '../../../src/theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['text', 'secondaryText', 'accentText', 'missingLink', 'danger'];
const BACKGROUND_COLORS = ['background', 'surface', 'card', 'accentTint', 'dangerTint'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => BACKGROUND_COLORS.map(background => [text, background])),
  ['text', 'highlight'],
  ['onAccent', 'accent'],
  ['background', 'danger'],
];

/** Returns the WCAG relative luminance of `#RRGGBB`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color of the %s theme has a contrast of 4.5 on its backgrounds', (_, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

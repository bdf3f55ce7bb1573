import { COLORS } from '../../src/theme/colors';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'warning',
  'danger',
  'success',
];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceMuted'];
const COLOR_PAIRS = [
  ['onPrimary', 'primary'],
  ...TEXT_COLORS.flatMap(text =>
    BACKGROUND_COLORS.map(background => [text, background]),
  ),
];

/** WCAG 2 relative luminance of "#rrggbb". */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_theme, colors) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        getContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

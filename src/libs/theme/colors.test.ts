import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_TOKENS = ['textPrimary', 'textMuted', 'accentText', 'success', 'danger'];
const SURFACE_TOKENS = ['background', 'surface', 'accentSurface', 'successSurface'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(byte => parseInt(byte, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_TOKENS)('gives %s a contrast of 4.5 on every surface', textToken => {
    const contrasts = SURFACE_TOKENS.map(token => getContrast(colors[textToken], colors[token]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

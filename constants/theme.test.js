import { CHANNEL_COLORS, DARK_COLORS, LIGHT_COLORS } from './theme';

// WCAG 2 relative luminance and contrast ratio.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TILE_BACKGROUNDS = ['successBackground', 'infoBackground', 'spendBackground'];
const TEXT_PAIRS = Object.entries({
  textSecondary: ['background', 'surface', 'progressTrack', ...TILE_BACKGROUNDS],
  success: ['background', 'surface', ...TILE_BACKGROUNDS],
  danger: ['background', 'surface', 'dangerBackground', ...TILE_BACKGROUNDS],
  warning: ['surface', 'warningBackground'],
  info: ['infoBackground'],
  spendSeries: ['surface'],
  revenueSeries: ['surface'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  headerTextSecondary: ['headerBackground', 'headerSurface'],
  headerSuccess: ['headerSurface'],
  headerDanger: ['headerSurface'],
}).flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]));

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test('has a contrast ratio of at least 4.5 for each text and background pair', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('has a contrast ratio of at least 3 for each channel colour on surface', () => {
    const failingColors = CHANNEL_COLORS.filter(
      ({ value }) => calculateContrast(value, colors.surface) < 3,
    );

    expect(failingColors).toEqual([]);
  });
});

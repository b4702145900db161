import { DARK_COLORS, LIGHT_COLORS, TINT_ALPHA } from '../../constants/theme';

const TEXT_COLORS = ['text', 'secondaryText', 'red', 'amber', 'green', 'teal', 'indigo', 'plum'];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendTint(hexColor, hexBackground) {
  const alpha = parseInt(TINT_ALPHA, 16) / 255;
  const background = parseChannels(hexBackground);
  return parseChannels(hexColor).map(
    (value, index) => value * alpha + background[index] * (1 - alpha),
  );
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(hexColor, backgroundChannels) {
  const luminances = [parseChannels(hexColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  describe.each(['background', 'card', 'input'])('on %s', (surface) => {
    const surfaceChannels = parseChannels(colors[surface]);

    test.each(TEXT_COLORS)('%s text has a contrast of at least 4.5', (name) => {
      expect(calculateContrast(colors[name], surfaceChannels)).toBeGreaterThanOrEqual(4.5);
    });

    test('an input border has a contrast of at least 3', () => {
      expect(calculateContrast(colors.inputBorder, surfaceChannels)).toBeGreaterThanOrEqual(3);
    });
  });

  test.each(TEXT_COLORS)('%s text on its own tint has a contrast of at least 4.5', (name) => {
    const tint = blendTint(colors[name], colors.card);

    expect(calculateContrast(colors[name], tint)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['primary', 'todayCard'])('white text on %s has a contrast of at least 4.5', (fill) => {
    const contrast = calculateContrast(colors.onPrimary, parseChannels(colors[fill]));

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

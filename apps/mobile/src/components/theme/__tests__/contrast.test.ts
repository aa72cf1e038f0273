import { GRADIENTS } from '../colors';
import { DARK_THEME, GRADIENT_THEME, LIGHT_THEME, TONE_COLORS } from '../themes';

/** WCAG 2 relative luminance of an opaque `#RRGGBB` colour. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'warning', 'error'];

const TEXT_PAIRS = [
  ...['background', 'surface', 'fill'].flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', background: 'primary' },
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, lifeAreaColors }) => {
  it.each(TEXT_PAIRS)('shows $foreground on $background at 4.5:1', ({ foreground, background }) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(lifeAreaColors))(
    'shows %s marks on a card at 3:1',
    (_colorName, color) => {
      expect(calculateContrast(color, colors.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});

it.each(['text', 'textSecondary', 'primary', 'highlight'])(
  'shows %s on the lightest gradient stop at 4.5:1',
  (colorName) => {
    expect(
      calculateContrast(GRADIENT_THEME.colors[colorName], GRADIENTS.summaryCard[0]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

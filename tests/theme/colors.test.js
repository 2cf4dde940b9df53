import { avatarColors, darkColors, gradients, lightColors } from '../../src/theme/colors';
import { tones } from '../../src/theme/tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

// The relative luminance and contrast ratio of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pairWithSurfaces = (foreground) => [
  [foreground, 'background'],
  [foreground, 'card'],
];

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'placeholder',
  'accent',
  'info',
  'success',
  'warning',
  'error',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(pairWithSurfaces),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...Object.values(tones).map(({ background }) => ['textSecondary', background]),
  ['onAccent', 'accent'],
  ['onError', 'error'],
  ['onBadge', 'badge'],
  ['onInverse', 'inverse'],
  ['accentOnInverse', 'inverse'],
  ['brand', 'onGradient'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['inputBorder', 'star'].flatMap(pairWithSurfaces))(
    '%s on %s reaches 3:1',
    (foreground, background) => {
      const contrast = getContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});

test.each(Object.values(gradients).flat())('text on gradient stop %s reaches 4.5:1', (color) => {
  expect(getContrast(lightColors.onGradient, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(avatarColors)('initials on avatar color %s reach 4.5:1', (color) => {
  expect(getContrast(lightColors.onAvatar, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('both themes define the same color keys', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

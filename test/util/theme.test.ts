import { THEME_NAMES } from '~/lib/settings/schema';
import { THEME_COLORS, type ColorName } from '~/util/theme';

const TEXT_PAIRS: [text: ColorName, backing: ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['accent', 'background'],
  ['accent', 'surface'],
  ['onAccent', 'accent'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryGradientEnd'],
  ['onPrimaryMuted', 'primary'],
  ['onPrimaryMuted', 'primaryGradientEnd'],
  ['deviation', 'surface'],
  ['bearingAligned', 'surface'],
  ['warning', 'surface'],
  ['warning', 'warningSurface'],
  ['accent', 'warningSurface'],
  ['onMedia', 'mediaBackground'],
  ['onMedia', 'mediaSurface'],
  ['onMediaAccent', 'mediaAccent'],
];

function getChannels(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(
    index => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
  return { red, green, blue };
}

/** Relative luminance and contrast as WCAG 2 defines them. */
function getLuminance(hexColor: string): number {
  const linearize = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  const { red, green, blue } = getChannels(hexColor);
  return (
    0.2126 * linearize(red) +
    0.7152 * linearize(green) +
    0.0722 * linearize(blue)
  );
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('%s', themeName => {
  const colors = THEME_COLORS[themeName];

  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, backing) => {
    expect(getContrast(colors[text], colors[backing])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each(['sun', 'moon'] as const)(
    'gives the %s marker a contrast of 3',
    marker => {
      expect(
        getContrast(colors[marker], colors.surface),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});

it('has only red and black in Night-red, apart from the on-bearing green', () => {
  const otherColorNames = Object.entries(THEME_COLORS.nightRed)
    .filter(
      ([, color]) =>
        Math.max(getChannels(color).green, getChannels(color).blue) > 0.2,
    )
    .map(([name]) => name);

  expect(otherColorNames).toEqual(['bearingAligned']);
});

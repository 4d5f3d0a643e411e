import { THEME_NAMES } from '~/lib/settings/schema';
import { PALETTES, type ColorName } from '~/util/theme';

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
  ['accent', 'accentSurface'],
  ['text', 'accentSurface'],
  ['onControlFill', 'controlFill'],
  ['text', 'segmentTrack'],
  ['accent', 'segmentThumb'],
  ['onChipFill', 'chipFill'],
  ['text', 'dangerSurface'],
  ['text', 'warningSurface'],
  ['warning', 'background'],
  ['deviation', 'surface'],
  ['bearingAligned', 'surface'],
  ['warning', 'surface'],
  ['warning', 'warningSurface'],
  ['accent', 'warningSurface'],
  ['onMedia', 'mediaBackground'],
  ['onMedia', 'mediaSurface'],
  ['onMediaAccent', 'mediaAccent'],
];

const GRAPHIC_COLOR_NAMES: ColorName[] = [
  'sun',
  'moon',
  'deviationArc',
  'track',
  'userDot',
];

const PALETTE_CASES = Object.entries(PALETTES).flatMap(
  ([paletteName, themes]) =>
    THEME_NAMES.map(themeName => ({
      paletteName,
      themeName,
      colors: themes[themeName],
    })),
);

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

describe.each(PALETTE_CASES)(
  'the $paletteName palette of $themeName',
  ({ colors }) => {
    it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, backing) => {
      expect(getContrast(colors[text], colors[backing])).toBeGreaterThanOrEqual(
        4.5,
      );
    });

    it.each(GRAPHIC_COLOR_NAMES)(
      'gives the %s marker a contrast of 3',
      marker => {
        expect(
          getContrast(colors[marker], colors.surface),
        ).toBeGreaterThanOrEqual(3);
      },
    );
  },
);

it.each(Object.entries(PALETTES))(
  'has only red, black and the on-bearing green in the %s palette of Night-red',
  (_paletteName, { nightRed }) => {
    const otherColorNames = Object.entries(nightRed)
      .filter(
        ([, color]) =>
          Math.max(getChannels(color).green, getChannels(color).blue) > 0.2,
      )
      .map(([name]) => name);

    expect(otherColorNames).toEqual(['bearingAligned']);
  },
);

import { THEME_NAMES } from '~/lib/settings/schema';
import { PALETTES, type ColorName } from '~/util/theme';
import { getChannels, getContrast } from '~test/support/contrast';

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

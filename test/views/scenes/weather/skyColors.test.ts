import { THEME_NAMES } from '~/lib/settings/schema';
import { PALETTES } from '~/util/theme';
import { getSkyColors } from '~/views/scenes/weather/skyColors';
import { getContrast } from '~test/support/contrast';

/** One code for each sky, by day and by night. */
const CONDITIONS = [0, 2, 3, 63, 73, 95].flatMap(code => [
  { code, isDay: true },
  { code, isDay: false },
]);

it.each(THEME_NAMES)('gives text a contrast of 4.5 in %s', themeName => {
  const { onPrimary } = PALETTES.default[themeName];

  const contrasts = CONDITIONS.flatMap(conditions =>
    getSkyColors(themeName, conditions).map(sky => getContrast(onPrimary, sky)),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it.each([
  ['classic', 12],
  ['dark', 12],
  ['nightRed', 1],
] as const)('has in %s %d different skies', (themeName, expected) => {
  const tops = CONDITIONS.map(
    conditions => getSkyColors(themeName, conditions)[0],
  );

  expect(new Set(tops).size).toBe(expected);
});

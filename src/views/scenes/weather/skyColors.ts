import type { ThemeName } from '~/lib/settings/schema';
import type { Conditions } from '~/lib/weather/forecast';
import { getWeatherKind, type WeatherKind } from '~/lib/weather/weatherCodes';
import { PALETTES } from '~/util/theme';

/** The gradient behind the header and the summary. `onPrimary` text has a contrast of 4.5 on both ends. */
export type SkyColors = readonly [top: string, bottom: string];

type Sky = 'clear' | 'partlyCloudy' | 'grey' | 'rain' | 'snow' | 'storm';

const SKY_BY_KIND: Record<WeatherKind, Sky> = {
  clear: 'clear',
  partlyCloudy: 'partlyCloudy',
  overcast: 'grey',
  fog: 'grey',
  drizzle: 'rain',
  rain: 'rain',
  showers: 'rain',
  freezingRain: 'snow',
  snow: 'snow',
  snowShowers: 'snow',
  thunderstorm: 'storm',
};

type SkyTable = Record<Sky, { day: SkyColors; night: SkyColors }>;

const CLASSIC_SKIES: SkyTable = {
  clear: { day: ['#0B5CAD', '#2477C2'], night: ['#0A1433', '#1D2F66'] },
  partlyCloudy: { day: ['#275A85', '#44759E'], night: ['#141E36', '#2C3B5E'] },
  grey: { day: ['#4A5965', '#64737F'], night: ['#1B2229', '#353F49'] },
  rain: { day: ['#28414F', '#466373'], night: ['#0F1C24', '#253946'] },
  snow: { day: ['#445C82', '#5E7499'], night: ['#1E2740', '#3C4868'] },
  storm: { day: ['#2F2A4A', '#524A70'], night: ['#161226', '#322A4D'] },
};

const DARK_SKIES: SkyTable = {
  clear: { day: ['#08335E', '#124A80'], night: ['#060B1F', '#121D42'] },
  partlyCloudy: { day: ['#17334D', '#274A68'], night: ['#0B1121', '#1B253D'] },
  grey: { day: ['#262F37', '#3A454E'], night: ['#0F1418', '#21282F'] },
  rain: { day: ['#14242D', '#273C48'], night: ['#081116', '#16242D'] },
  snow: { day: ['#26334B', '#3A4A66'], night: ['#111626', '#252D44'] },
  storm: { day: ['#1C192E', '#342E4B'], night: ['#0D0A17', '#201A33'] },
};

/** Night-red, and unknown conditions, keep the header's colours. */
export function getSkyColors(
  themeName: ThemeName,
  conditions: Pick<Conditions, 'code' | 'isDay'> | null,
): SkyColors {
  const kind = conditions && getWeatherKind(conditions.code);
  if (!kind || themeName === 'nightRed') {
    const { primary, primaryGradientEnd } = PALETTES.default[themeName];
    return [primary, primaryGradientEnd];
  }

  const skies = themeName === 'classic' ? CLASSIC_SKIES : DARK_SKIES;
  return skies[SKY_BY_KIND[kind]][conditions.isDay ? 'day' : 'night'];
}

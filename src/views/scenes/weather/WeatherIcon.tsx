import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { getWeatherKind, type WeatherKind } from '~/lib/weather/weatherCodes';

// The drawings use a 32 × 32 view box.
const SUN_RAYS =
  'M16 3.5v2.5M16 26v2.5M3.5 16H6M26 16h2.5M7.2 7.2l1.7 1.7M23.1 23.1l1.7 1.7M7.2 24.8l1.7-1.7M23.1 8.9l1.7-1.7';
const MOON = 'M14 5.5A10.8 10.8 0 1 0 26.5 18 9 9 0 0 1 14 5.5z';
const CLOUD =
  'M9 25a5.5 5.5 0 0 1-.9-10.93 7.5 7.5 0 0 1 14.46-1.05A6 6 0 1 1 23 25z';
const DASH = 'M12 16h8';

/** Strokes under a cloud. One of almost no length is a dot. */
const MARKS = {
  fog: 'M6 24h20M9 28h14',
  drizzle: 'M11 24l-.5 1.5M16.5 26l-.5 1.5M22 24l-.5 1.5',
  rain: 'M11.5 24l-1.7 5M17 24l-1.7 5M22.5 24l-1.7 5',
  rainAndIce: 'M11.5 24l-1.7 5M16.5 24.5v.1M15.3 28.5v.1M22.5 24l-1.7 5',
  snow: 'M10 24.5v.1M16 24.5v.1M22 24.5v.1M13 28.5v.1M19 28.5v.1',
  lightning: 'M17 22.8l-3 3.7h4l-3 3.7',
};

interface Drawing {
  hasCloud?: boolean;
  /** The sun by day and the moon by night. */
  hasBody?: boolean;
  marks?: keyof typeof MARKS;
}

const DRAWINGS: Record<WeatherKind, Drawing> = {
  clear: { hasBody: true },
  partlyCloudy: { hasCloud: true, hasBody: true },
  overcast: { hasCloud: true },
  fog: { hasCloud: true, marks: 'fog' },
  drizzle: { hasCloud: true, marks: 'drizzle' },
  rain: { hasCloud: true, marks: 'rain' },
  showers: { hasCloud: true, hasBody: true, marks: 'rain' },
  freezingRain: { hasCloud: true, marks: 'rainAndIce' },
  snow: { hasCloud: true, marks: 'snow' },
  snowShowers: { hasCloud: true, hasBody: true, marks: 'snow' },
  thunderstorm: { hasCloud: true, marks: 'lightning' },
};

const usePalette = (isOnPrimary: boolean) => {
  const { colors } = useTheme();

  return isOnPrimary
    ? {
        sun: colors.sunOnPrimary,
        moon: colors.sunOnPrimary,
        cloud: colors.onPrimary,
        water: colors.onPrimaryMuted,
      }
    : {
        sun: colors.warm,
        moon: colors.moon,
        cloud: colors.textMuted,
        water: colors.accent,
      };
};

interface Props {
  code: number | null;
  isDay: boolean;
  size: number;
  isOnPrimary?: boolean;
}

/** Decorative: the text beside it or its row's label describes the weather. */
export const WeatherIcon = memo(function WeatherIcon({
  code,
  isDay,
  size,
  isOnPrimary = false,
}: Props) {
  const palette = usePalette(isOnPrimary);
  const kind = getWeatherKind(code);
  const { hasCloud, hasBody, marks }: Drawing = kind ? DRAWINGS[kind] : {};

  const body = isDay ? (
    <>
      <Circle cx={16} cy={16} r={6.5} fill={palette.sun} />
      <Path d={SUN_RAYS} stroke={palette.sun} />
    </>
  ) : (
    <Path d={MOON} fill={palette.moon} />
  );

  return (
    <Svg
      testID={`weatherIcon-${kind ?? 'unknown'}-${isDay ? 'day' : 'night'}`}
      width={size}
      height={size}
      viewBox="0 0 32 32"
      aria-hidden
    >
      <G
        fill="none"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform={marks ? 'translate(0 -4)' : undefined}>
          {hasBody && (
            <G
              transform={
                hasCloud ? 'translate(12.5 2.5) scale(0.62)' : undefined
              }
            >
              {body}
            </G>
          )}
          {hasCloud && (
            <Path
              d={CLOUD}
              fill={palette.cloud}
              transform={hasBody ? 'translate(0 4.5) scale(0.85)' : undefined}
            />
          )}
        </G>
        {marks && (
          <Path
            d={MARKS[marks]}
            stroke={marks === 'lightning' ? palette.sun : palette.water}
          />
        )}
        {!kind && !isOnPrimary && <Path d={DASH} stroke={palette.cloud} />}
      </G>
    </Svg>
  );
});

import { getSunPosition } from '~/lib/astronomy/positions';
import { normalizeDeg, toRadians } from '~/lib/geo/angles';
import type { Position } from '~/lib/geo/types';
import { DAY_MS, HOUR_MS } from '~/util/time';

const YEAR_MS = 365.2425 * DAY_MS;
/** 20 July, counted from 1 January. */
const NORTHERN_WARMEST_DAY = 200;
const WARMEST_SOLAR_HOUR = 15;
const LAPSE_RATE_C_PER_M = 0.0065;

/** The values of `storminess` from which the sky is overcast, and from which it rains or snows. */
const OVERCAST_LEVEL = 0.15;
const PRECIPITATION_LEVEL = 0.35;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** A smooth value in −1 to 1 that passes from west to east like a weather system. */
function getWave(
  { lat, lon }: Position,
  timeMs: number,
  periodDays: number,
): number {
  const phase = (2 * Math.PI * timeMs) / DAY_MS / periodDays;
  const shift = toRadians(4 * lat - 6 * lon);
  return 0.7 * Math.sin(phase + shift) + 0.3 * Math.sin(3.7 * phase + shift);
}

/** The daily mean for the latitude and the season. */
function getClimateTempC({ lat }: Position, timeMs: number): number {
  const yearPhase =
    (2 * Math.PI * (timeMs - NORTHERN_WARMEST_DAY * DAY_MS)) / YEAR_MS;
  return 27 - 0.0064 * lat ** 2 + 0.15 * lat * Math.cos(yearPhase);
}

function getWeatherCode(storminess: number, tempC: number): number {
  const isFreezing = tempC < 0.5;

  if (storminess > 0.9) return isFreezing ? 75 : tempC > 18 ? 95 : 65;
  if (storminess > 0.7) return isFreezing ? 73 : 63;
  if (storminess > 0.5) return isFreezing ? 71 : 61;
  if (storminess > PRECIPITATION_LEVEL) return isFreezing ? 85 : 80;
  if (storminess > OVERCAST_LEVEL) return 3;
  if (storminess > -0.25) return 2;
  return storminess > -0.5 ? 1 : 0;
}

/** Plausible weather that depends only on the point and the time, so that successive forecasts agree. */
export function simulateWeather(
  position: Position,
  elevationM: number,
  timeMs: number,
) {
  const storminess = getWave(position, timeMs, 5.3);
  const solarHour = timeMs / HOUR_MS + position.lon / 15;
  const dailyCycle = Math.cos(
    (2 * Math.PI * (solarHour - WARMEST_SOLAR_HOUR)) / 24,
  );

  const seaLevelTempC =
    getClimateTempC(position, timeMs) +
    3 * getWave(position, timeMs, 8.9) +
    (4 - 1.5 * storminess) * dailyCycle;
  const tempC = seaLevelTempC - LAPSE_RATE_C_PER_M * elevationM;
  const windMs =
    (4 + 2 * storminess + 0.8 * dailyCycle) * (1 + elevationM / 3000);
  const humidityPct = clamp(72 + 18 * storminess - 14 * dailyCycle, 20, 100);
  const vapourPressureHpa =
    (humidityPct / 100) * 6.105 * Math.exp((17.27 * tempC) / (237.7 + tempC));

  return {
    tempC,
    // Steadman's apparent temperature.
    feelsLikeC: tempC + 0.33 * vapourPressureHpa - 0.7 * windMs - 4,
    humidityPct,
    pressureHpa: 1013 - 14 * storminess,
    windMs,
    gustMs: windMs * (1.7 + 0.3 * storminess),
    windDirDeg: normalizeDeg(240 + 100 * getWave(position, timeMs, 3.1)),
    precipitationPct: clamp(140 * storminess, 0, 100),
    precipitationMm: 6 * Math.max(storminess - PRECIPITATION_LEVEL, 0),
    visibilityM: Math.round(clamp(140 - 160 * storminess, 8, 240)) * 100,
    freezingLevelM:
      Math.round(Math.max(seaLevelTempC / LAPSE_RATE_C_PER_M, 0) / 10) * 10,
    code: getWeatherCode(storminess, tempC),
    isDay: getSunPosition(position, new Date(timeMs)).isAboveHorizon,
  };
}

export type SimulatedWeather = ReturnType<typeof simulateWeather>;

import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '~/util/time';
import { getZoneOffsetMinutes } from '~/util/timeZone';
import type { SimulatorState } from '~dev/simulator/state';
import { simulateWeather, type SimulatedWeather } from '~dev/simulator/weather';

const CURRENT_INTERVAL_MS = 15 * MINUTE_MS;
/** Within this distance the terrain and the time zone are those of the simulated phone. */
const REGION_RADIUS_M = 500_000;

type Region = Pick<SimulatorState, 'lat' | 'lon' | 'altM' | 'timeZone'>;

interface Variable {
  unit: string;
  /** `samples` holds one instant for a current or hourly variable, and 24 hours for a daily one. */
  getValue(samples: SimulatedWeather[]): number;
}

function defineVariable(
  field: keyof SimulatedWeather,
  unit: string,
  { fractionDigits = 0, aggregate = Math.max } = {},
): Variable {
  return {
    unit,
    getValue(samples) {
      const values = samples.map(sample => Number(sample[field]));
      return Number(aggregate(...values).toFixed(fractionDigits));
    },
  };
}

const TENTHS = { fractionDigits: 1 };

const VARIABLES: Record<string, Variable> = {
  temperature_2m: defineVariable('tempC', '°C', TENTHS),
  temperature_2m_max: defineVariable('tempC', '°C', TENTHS),
  temperature_2m_min: defineVariable('tempC', '°C', {
    ...TENTHS,
    aggregate: Math.min,
  }),
  apparent_temperature: defineVariable('feelsLikeC', '°C', TENTHS),
  relative_humidity_2m: defineVariable('humidityPct', '%'),
  pressure_msl: defineVariable('pressureHpa', 'hPa', TENTHS),
  wind_speed_10m: defineVariable('windMs', 'm/s', TENTHS),
  wind_gusts_10m: defineVariable('gustMs', 'm/s', TENTHS),
  wind_direction_10m: defineVariable('windDirDeg', '°'),
  precipitation_probability: defineVariable('precipitationPct', '%'),
  precipitation_probability_max: defineVariable('precipitationPct', '%'),
  precipitation: defineVariable('precipitationMm', 'mm', TENTHS),
  visibility: defineVariable('visibilityM', 'm'),
  freezing_level_height: defineVariable('freezingLevelM', 'm'),
  weather_code: defineVariable('code', 'wmo code'),
  is_day: defineVariable('isDay', ''),
};

function getVariable(name: string): Variable {
  const variable = VARIABLES[name];
  if (!variable) throw new RangeError(`variable ${name} is not simulated`);
  return variable;
}

function assertParameter(url: URL, name: string, expected: string): void {
  const actual = url.searchParams.get(name);
  if (actual !== expected) {
    throw new RangeError(`${name} must be ${expected}, received ${actual}`);
  }
}

function createTimes(startMs: number, stepMs: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => startMs + index * stepMs);
}

/** Elsewhere, sea level and the nautical time zone stand in for the provider's maps. */
function getGeography(position: Position, region: Region) {
  if (getApproximateDistanceM(position, region) <= REGION_RADIUS_M) {
    return { terrainM: region.altM, timeZone: region.timeZone };
  }

  // The sign of an Etc zone is the reverse of its offset.
  const hoursWest = Math.round(-position.lon / 15);
  const sign = hoursWest < 0 ? '-' : '+';
  return { terrainM: 0, timeZone: `Etc/GMT${sign}${Math.abs(hoursWest)}` };
}

/** Answers /v1/forecast with the requested variables only. It simulates m/s and Unix times, and throws for other units. */
export function getOpenMeteoResponseBody(
  url: URL,
  nowMs: number,
  region: Region,
) {
  assertParameter(url, 'wind_speed_unit', 'ms');
  assertParameter(url, 'timeformat', 'unixtime');
  assertParameter(url, 'timezone', 'auto');

  const parameters = url.searchParams;
  const lat = Number(parameters.get('latitude'));
  const lon = Number(parameters.get('longitude'));
  const dayCount = Number(parameters.get('forecast_days') ?? 7);
  const pastHourCount = Number(parameters.get('past_hours'));
  const hourCount = pastHourCount + Number(parameters.get('forecast_hours'));
  const { terrainM, timeZone } = getGeography({ lat, lon }, region);
  const elevationM = Number(parameters.get('elevation') ?? terrainM);
  const offsetMs = getZoneOffsetMinutes(timeZone, nowMs) * MINUTE_MS;
  const getPeriodStartMs = (periodMs: number) =>
    Math.floor((nowMs + offsetMs) / periodMs) * periodMs - offsetMs;

  const sampleHours = (startMs: number, sampleCount: number) =>
    createTimes(startMs, HOUR_MS, sampleCount).map(timeMs =>
      simulateWeather({ lat, lon }, elevationM, timeMs),
    );

  const createBlock = (
    blockName: string,
    timeFields: object,
    getValues: (variable: Variable) => number | number[],
  ) => {
    const names = parameters.get(blockName)?.split(',');
    if (!names) return {};

    const mapVariables = (getField: (variable: Variable) => unknown) =>
      Object.fromEntries(
        names.map(name => [name, getField(getVariable(name))]),
      );
    return {
      [`${blockName}_units`]: {
        time: 'unixtime',
        ...mapVariables(variable => variable.unit),
      },
      [blockName]: { ...timeFields, ...mapVariables(getValues) },
    };
  };

  const createTable = (
    blockName: string,
    startMs: number,
    hoursPerRow: number,
    rowCount: number,
  ) => {
    const timesMs = createTimes(startMs, hoursPerRow * HOUR_MS, rowCount);
    const rows = timesMs.map(timeMs => sampleHours(timeMs, hoursPerRow));

    return createBlock(
      blockName,
      { time: timesMs.map(timeMs => timeMs / SECOND_MS) },
      variable => rows.map(variable.getValue),
    );
  };

  const currentMs = nowMs - (nowMs % CURRENT_INTERVAL_MS);

  return {
    latitude: lat,
    longitude: lon,
    generationtime_ms: 0.3,
    utc_offset_seconds: offsetMs / SECOND_MS,
    timezone: timeZone,
    elevation: elevationM,
    ...createBlock(
      'current',
      {
        time: currentMs / SECOND_MS,
        interval: CURRENT_INTERVAL_MS / SECOND_MS,
      },
      variable => variable.getValue(sampleHours(currentMs, 1)),
    ),
    ...createTable(
      'hourly',
      getPeriodStartMs(HOUR_MS) - pastHourCount * HOUR_MS,
      1,
      hourCount,
    ),
    ...createTable('daily', getPeriodStartMs(DAY_MS), 24, dayCount),
  };
}

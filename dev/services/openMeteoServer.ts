import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '~/util/time';
import { simulateWeather, type SimulatedWeather } from '~dev/simulator/weather';

const CURRENT_INTERVAL_MS = 15 * MINUTE_MS;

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

/** Answers /v1/forecast with the requested variables only. It simulates m/s and Unix times, and throws for other units. */
export function getOpenMeteoResponseBody(url: URL, nowMs: number) {
  assertParameter(url, 'wind_speed_unit', 'ms');
  assertParameter(url, 'timeformat', 'unixtime');

  const parameters = url.searchParams;
  const lat = Number(parameters.get('latitude'));
  const lon = Number(parameters.get('longitude'));
  const dayCount = Number(parameters.get('forecast_days') ?? 7);
  // The nautical time zone stands in for the provider's map of zones.
  const offsetMs =
    parameters.get('timezone') === 'auto' ? Math.round(lon / 15) * HOUR_MS : 0;
  const midnightMs =
    Math.floor((nowMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;

  const sampleHours = (startMs: number, hourCount: number) =>
    createTimes(startMs, HOUR_MS, hourCount).map(timeMs =>
      simulateWeather({ lat, lon }, timeMs),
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

  const createTable = (blockName: string, hoursPerRow: number) => {
    const rowCount = (dayCount * 24) / hoursPerRow;
    const timesMs = createTimes(midnightMs, hoursPerRow * HOUR_MS, rowCount);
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
    elevation: 0,
    ...createBlock(
      'current',
      {
        time: currentMs / SECOND_MS,
        interval: CURRENT_INTERVAL_MS / SECOND_MS,
      },
      variable => variable.getValue(sampleHours(currentMs, 1)),
    ),
    ...createTable('hourly', 1),
    ...createTable('daily', 24),
  };
}

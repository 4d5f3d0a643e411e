import type { Forecast } from '~/lib/weather/forecast';
import { responseSchema } from '~/lib/weather/openMeteoResponse';
import type { ForecastPoint } from '~/lib/weather/point';
import type { Fetch } from '~/services/network';
import { HOUR_MS, SECOND_MS } from '~/util/time';

export const LONDON = { lat: 51.5, lon: -0.12 };
export const LONDON_POINT: ForecastPoint = {
  ...LONDON,
  altM: null,
  isPlace: false,
};

/** Midnight in London on Saturday 12 June 2027. */
const MIDNIGHT_MS = Date.parse('2027-06-11T23:00:00Z');

/** An instant on that day, from a local time such as "14:30". */
export function parseLondonTime(time: string): number {
  return Date.parse(`2027-06-12T${time}:00+01:00`);
}

const CURRENT = {
  temperature_2m: 12.4,
  apparent_temperature: 10.9,
  relative_humidity_2m: 71,
  pressure_msl: 1009.8,
  wind_speed_10m: 4.2,
  wind_gusts_10m: 7.8,
  wind_direction_10m: 230,
  weather_code: 3,
  is_day: 1,
};

const HOUR = {
  ...CURRENT,
  precipitation_probability: 20,
  precipitation: 0,
  visibility: 24_000,
  freezing_level_height: 2400,
};

type CurrentValues = Partial<Record<keyof typeof CURRENT | 'time', unknown>>;

/** Gives the values that differ in the row `hourIndex` hours after midnight. */
export type GetHourValues = (
  hourIndex: number,
) => Partial<Record<keyof typeof HOUR, number | null>> | undefined;

function createColumn<Cell>(length: number, getCell: (index: number) => Cell) {
  return Array.from({ length }, (_, index) => getCell(index));
}

/** A week in Open-Meteo's format. Each hour's temperature is its local hour, and the current time is 14:30. */
export function createResponseBody(
  current: CurrentValues = {},
  getHourValues: GetHourValues = () => undefined,
) {
  const getUnixTime = (hourIndex: number) =>
    (MIDNIGHT_MS + hourIndex * HOUR_MS) / SECOND_MS;
  const rows = createColumn<Record<string, number | null>>(168, index => ({
    ...HOUR,
    time: getUnixTime(index),
    temperature_2m: index % 24,
    ...getHourValues(index),
  }));
  const columns = ['time', ...Object.keys(HOUR)].map(
    name => [name, rows.map(row => row[name])] as const,
  );

  return {
    timezone: 'Europe/London',
    utc_offset_seconds: 3600,
    elevation: 128,
    current: { time: getUnixTime(14.5), ...CURRENT, ...current },
    hourly: Object.fromEntries(columns),
    daily: {
      time: createColumn(7, index => getUnixTime(24 * index)),
      temperature_2m_min: createColumn<number | null>(7, index => 8 + index),
      temperature_2m_max: createColumn(7, index => 14 + index),
      precipitation_probability_max: createColumn(7, () => 70),
      weather_code: createColumn<number | null>(7, () => 61),
    },
  };
}

/** Rain from 18:00 to 21:00, with gusts to 64 km/h and a falling pressure. */
export function createEveningRainBody() {
  const rain = { weather_code: 63, precipitation_probability: 85 };
  const rows: Record<number, ReturnType<GetHourValues>> = {
    19: { ...rain, precipitation: 1.4, wind_gusts_10m: 14.4 },
    20: { ...rain, precipitation: 3.1, wind_gusts_10m: 17.8 },
    21: { ...rain, precipitation: 2.2, wind_gusts_10m: 16.1 },
  };

  return createResponseBody({ weather_code: 2 }, index => ({
    temperature_2m: 9 + 4 * Math.cos(((index - 13) * Math.PI) / 12),
    pressure_msl: 1007 - 6 * Math.sin((index - 14) / 6),
    precipitation_probability: 0,
    ...rows[index],
  }));
}

/** `createResponseBody` as a forecast for London, fetched at 14:30. */
export function createForecast(
  changes: Partial<Forecast> = {},
  getHourValues?: GetHourValues,
): Forecast {
  return {
    ...LONDON,
    fetchedAtMs: parseLondonTime('14:30'),
    ...responseSchema.parse(createResponseBody({}, getHourValues)),
    ...changes,
  };
}

/** The JSON of a row of database version 5, written without the app's code. */
export function createVersion5Forecast() {
  const createConditions = (hourIndex: number) => ({
    timeMs: MIDNIGHT_MS + hourIndex * HOUR_MS,
    tempC: 9,
    feelsLikeC: 7,
    humidityPct: 80,
    pressureHpa: 1002,
    windMs: 5,
    gustMs: 9,
    windDirDeg: 270,
    precipitationPct: 60,
    code: 61,
    isDay: true,
  });

  return {
    ...LONDON,
    fetchedAtMs: parseLondonTime('14:30'),
    startMs: MIDNIGHT_MS,
    endMs: MIDNIGHT_MS + 168 * HOUR_MS,
    current: createConditions(14.5),
    hourly: createColumn(168, createConditions),
    daily: createColumn(7, index => ({
      date: `2027-06-${12 + index}`,
      minC: 6,
      maxC: 11,
      precipitationPct: 60,
      code: 61,
    })),
  };
}

export function createTextFetch(text: string, status = 200): Fetch {
  return async () => ({
    ok: status === 200,
    headers: new Headers(),
    status,
    json: async (): Promise<unknown> => JSON.parse(text),
  });
}

export function createJsonFetch(body: unknown): Fetch {
  return createTextFetch(JSON.stringify(body));
}

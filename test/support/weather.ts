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

export function createTextFetch(text: string, status = 200): Fetch {
  return async () => ({
    ok: status === 200,
    status,
    json: async (): Promise<unknown> => JSON.parse(text),
  });
}

export function createJsonFetch(body: unknown): Fetch {
  return createTextFetch(JSON.stringify(body));
}

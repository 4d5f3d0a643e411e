import type { Forecast } from '~/lib/weather/forecast';
import { responseSchema } from '~/lib/weather/openMeteoResponse';
import type { Fetch } from '~/services/network';
import { HOUR_MS, SECOND_MS } from '~/util/time';

export const LONDON = { lat: 51.5, lon: -0.12 };

/** Midnight in London on Saturday 12 June 2027. */
const MIDNIGHT_MS = Date.parse('2027-06-11T23:00:00Z');

/** An instant on that day, from a local time such as "14:30". */
export function parseLondonTime(time: string): number {
  return Date.parse(`2027-06-12T${time}:00+01:00`);
}

const CONDITIONS = {
  temperature_2m: 12.4,
  apparent_temperature: 10.9,
  relative_humidity_2m: 71,
  pressure_msl: 1009.8,
  wind_speed_10m: 4.2,
  wind_gusts_10m: 7.8,
  wind_direction_10m: 230,
  precipitation_probability: 20,
  weather_code: 3,
  is_day: 1,
};

type Variables = Partial<Record<keyof typeof CONDITIONS | 'time', unknown>>;

function createColumn<Cell>(length: number, getCell: (index: number) => Cell) {
  return Array.from({ length }, (_, index) => getCell(index));
}

/** A week in Open-Meteo's format. Each hour's temperature is its local hour, and the current time is 14:30. */
export function createResponseBody(current: Variables = {}) {
  const getUnixTime = (hourIndex: number) =>
    (MIDNIGHT_MS + hourIndex * HOUR_MS) / SECOND_MS;
  const constantColumns = Object.entries(CONDITIONS).map(
    ([name, value]) => [name, createColumn(168, () => value)] as const,
  );

  return {
    utc_offset_seconds: 3600,
    current: { time: getUnixTime(14.5), ...CONDITIONS, ...current },
    hourly: {
      ...Object.fromEntries(constantColumns),
      time: createColumn(168, getUnixTime),
      temperature_2m: createColumn<number | null>(168, index => index % 24),
    },
    daily: {
      time: createColumn(7, index => getUnixTime(24 * index)),
      temperature_2m_min: createColumn<number | null>(7, index => 8 + index),
      temperature_2m_max: createColumn(7, index => 14 + index),
      precipitation_probability_max: createColumn(7, () => 70),
      weather_code: createColumn(7, () => 61),
    },
  };
}

/** `createResponseBody` as a forecast for London, fetched at 14:30. */
export function createForecast(changes: Partial<Forecast> = {}): Forecast {
  return {
    ...LONDON,
    fetchedAtMs: parseLondonTime('14:30'),
    ...responseSchema.parse(createResponseBody()),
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

import { isFresh, selectForecast } from '~/lib/weather/selectForecast';
import { DAY_MS } from '~/util/time';
import {
  createForecast,
  LONDON_POINT,
  parseLondonTime,
} from '~test/support/weather';

const NOW_MS = parseLondonTime('14:32');
const MORNING_MS = parseLondonTime('08:00');

describe('isFresh', () => {
  it.each([
    ['14:59', true],
    ['15:00', false],
  ])('at %s is %s for a forecast from 14:30', (time, expected) => {
    expect(isFresh(createForecast(), parseLondonTime(time))).toBe(expected);
  });

  it.each(['08:00', '14:20'])(
    'is false after the clock is set back to %s',
    time => {
      expect(isFresh(createForecast(), parseLondonTime(time))).toBe(false);
    },
  );

  it('is true for a forecast fetched later in the present minute', () => {
    const forecast = createForecast({ fetchedAtMs: NOW_MS + 59_000 });

    expect(isFresh(forecast, NOW_MS)).toBe(true);
  });
});

describe('selectForecast', () => {
  it.each([
    [51.94, true],
    [51.96, false],
  ])('limits the distance to 50 km: latitude %d', (lat, isSelected) => {
    const selected = selectForecast(
      [createForecast({ lat })],
      LONDON_POINT,
      NOW_MS,
    );

    expect(selected !== null).toBe(isSelected);
  });

  it('prefers a fresh forecast 1 km away to an old one for the position', () => {
    const fresh = createForecast({ lat: 51.51 });
    const old = createForecast({ fetchedAtMs: MORNING_MS });

    expect(selectForecast([fresh, old], LONDON_POINT, NOW_MS)).toBe(fresh);
  });

  it('prefers an old forecast for the position to a fresh one 20 km away', () => {
    const fresh = createForecast({ lat: 51.68 });
    const old = createForecast({ fetchedAtMs: MORNING_MS });

    expect(selectForecast([old, fresh], LONDON_POINT, NOW_MS)).toBe(old);
  });

  it('skips a forecast that has run out', () => {
    const expired = createForecast({ endMs: NOW_MS });
    const distant = createForecast({ lat: 51.8 });

    expect(selectForecast([distant, expired], LONDON_POINT, NOW_MS)).toBe(
      distant,
    );
  });

  it.each([51.51, 51.59])(
    'prefers this morning’s forecast at latitude %d to a 6-day-old one for the position',
    lat => {
      const recent = createForecast({ lat, fetchedAtMs: MORNING_MS });
      const old = createForecast({ fetchedAtMs: NOW_MS - 6 * DAY_MS });

      expect(selectForecast([recent, old], LONDON_POINT, NOW_MS)).toBe(recent);
    },
  );

  it('prefers this morning’s forecast for the height to a fresh one from the valley', () => {
    const hut = createForecast({ elevationM: 2320, fetchedAtMs: MORNING_MS });
    const valley = createForecast({ elevationM: 1000 });
    const point = { ...LONDON_POINT, altM: 2300 };

    expect(selectForecast([hut, valley], point, NOW_MS)).toBe(hut);
  });

  it('prefers the later of two forecasts from the present minute', () => {
    const earlier = createForecast({ fetchedAtMs: NOW_MS + 5000 });
    const later = createForecast({ fetchedAtMs: NOW_MS + 40_000 });

    expect(selectForecast([later, earlier], LONDON_POINT, NOW_MS)).toBe(later);
  });

  it('finds a forecast across the antimeridian', () => {
    const forecast = createForecast({ lat: -17, lon: 179.99 });

    expect(
      selectForecast(
        [forecast],
        { ...LONDON_POINT, lat: -17, lon: -179.99 },
        NOW_MS,
      ),
    ).toBe(forecast);
  });
});

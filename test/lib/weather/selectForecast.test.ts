import { isFresh, selectForecast } from '~/lib/weather/selectForecast';
import { createForecast, LONDON, parseLondonTime } from '~test/support/weather';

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
    const selected = selectForecast([createForecast({ lat })], LONDON, NOW_MS);

    expect(selected !== null).toBe(isSelected);
  });

  it('prefers a fresh forecast 1 km away to an old one for the position', () => {
    const fresh = createForecast({ lat: 51.51 });
    const old = createForecast({ fetchedAtMs: MORNING_MS });

    expect(selectForecast([fresh, old], LONDON, NOW_MS)).toBe(fresh);
  });

  it('prefers an old forecast for the position to a fresh one 20 km away', () => {
    const fresh = createForecast({ lat: 51.68 });
    const old = createForecast({ fetchedAtMs: MORNING_MS });

    expect(selectForecast([old, fresh], LONDON, NOW_MS)).toBe(old);
  });

  it('skips a forecast that has run out', () => {
    const expired = createForecast({ endMs: NOW_MS });
    const distant = createForecast({ lat: 51.8 });

    expect(selectForecast([distant, expired], LONDON, NOW_MS)).toBe(distant);
  });

  it('accepts a forecast that starts a minute ahead of a slow clock', () => {
    const forecast = createForecast({ startMs: parseLondonTime('14:33') });

    expect(selectForecast([forecast], LONDON, NOW_MS)).toBe(forecast);
  });

  it('finds a forecast across the antimeridian', () => {
    const forecast = createForecast({ lat: -17, lon: 179.99 });

    expect(selectForecast([forecast], { lat: -17, lon: -179.99 }, NOW_MS)).toBe(
      forecast,
    );
  });
});

import type { Position } from '~/lib/geo/types';
import { getDaylight } from '~/lib/weather/daylight';
import { HOUR_MS } from '~/util/time';
import { LONDON } from '~test/support/weather';

const KIRUNA = { lat: 67.85, lon: 20.12 };

function getDaylightAt(
  position: Position,
  time: string,
  utcOffsetMinutes: number,
) {
  const { progress, timeToNextEventMs } = getDaylight(position, {
    timeMs: Date.parse(time),
    utcOffsetMinutes,
  });
  return { progress, hours: timeToNextEventMs && timeToNextEventMs / HOUR_MS };
}

it('is half over at solar noon', () => {
  expect(getDaylightAt(LONDON, '2027-06-12T13:00+01:00', 60)).toEqual({
    progress: expect.closeTo(0.5, 2),
    hours: expect.closeTo(8.3, 1),
  });
});

it('counts to the sunrise of the same day before dawn', () => {
  expect(getDaylightAt(LONDON, '2027-06-12T02:43+01:00', 60)).toEqual({
    progress: null,
    hours: expect.closeTo(2, 1),
  });
});

it('counts to the sunrise of the next day after dusk', () => {
  expect(getDaylightAt(LONDON, '2027-06-12T22:43+01:00', 60)).toEqual({
    progress: null,
    hours: expect.closeTo(6, 1),
  });
});

it('continues the previous day until a sunset after midnight', () => {
  const reykjavik = { lat: 64.1466, lon: -21.9426 };

  expect(getDaylightAt(reykjavik, '2027-06-22T00:01Z', 0)).toEqual({
    progress: expect.closeTo(1, 2),
    hours: expect.closeTo(0.05, 1),
  });
});

it('has the sun up and no next event in a polar day', () => {
  expect(getDaylightAt(KIRUNA, '2027-07-01T00:10+02:00', 120)).toEqual({
    progress: expect.closeTo(0.98, 1),
    hours: null,
  });
});

it('has the sun down and no next event in a polar night', () => {
  expect(getDaylightAt(KIRUNA, '2027-12-21T12:00+01:00', 60)).toEqual({
    progress: null,
    hours: null,
  });
});

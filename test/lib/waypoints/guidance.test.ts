import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { getPositionReading } from '~/lib/location/reading';
import {
  getRecentMarkAgeMs,
  getWaypointGuidance,
} from '~/lib/waypoints/guidance';

const TARGET = { lat: 47.6, lon: -122.33 };

/** A reading `distanceM` north of the target. */
function createReading(
  distanceM: number,
  overrides: Partial<Fix> = {},
  ageMs = 0,
) {
  const fix = {
    ...getDestination(TARGET, 0, distanceM),
    accuracyM: 8,
    altM: null,
    speedMs: null,
    courseDeg: null,
    time: 0,
    ...overrides,
  };
  return getPositionReading(fix, fix, ageMs);
}

it('gives 1.34 km on 214° true across Seattle', () => {
  const reading = createReading(0, { lat: 47.61, lon: -122.32 });

  expect(getWaypointGuidance(reading, TARGET)).toMatchObject({
    distanceM: expect.closeTo(1340, -1),
    bearingDeg: expect.closeTo(214, 0),
  });
});

describe('the time to the waypoint', () => {
  it.each([
    [180, 600],
    [120, 1200],
  ])(
    'at 1.5 m/s on a course of %d° is %d s for 900 m',
    (courseDeg, expectedS) => {
      const reading = createReading(900, { speedMs: 1.5, courseDeg });

      expect(getWaypointGuidance(reading, TARGET)).toMatchObject({
        durationS: expect.closeTo(expectedS),
      });
    },
  );

  it.each([
    ['moving away', { speedMs: 10, courseDeg: 0 }],
    ['passing abeam', { speedMs: 10, courseDeg: 90 }],
    ['stationary', { speedMs: 0, courseDeg: null }],
  ])('is unknown while %s', (_motion, fix) => {
    expect(getWaypointGuidance(createReading(60, fix), TARGET)).toMatchObject({
      durationS: null,
    });
  });
});

describe('arrival', () => {
  it.each([
    { distanceM: 7.9, accuracyM: 8, status: 'arrived' },
    { distanceM: 8.1, accuracyM: 8, status: 'enRoute' },
    { distanceM: 4.9, accuracyM: 1, status: 'arrived' },
    { distanceM: 1, accuracyM: 11, status: 'nearby' },
    { distanceM: 10, accuracyM: 51, status: 'uncertain' },
    { distanceM: 9000, accuracyM: 2000, status: 'enRoute' },
  ])(
    'is $status at $distanceM m with an accuracy of $accuracyM m',
    ({ distanceM, accuracyM, status }) => {
      const reading = createReading(distanceM, { accuracyM });

      expect(getWaypointGuidance(reading, TARGET).status).toBe(status);
    },
  );

  it('keeps the bearing 48 m short with a ±50 m fix', () => {
    const reading = createReading(48, { accuracyM: 50 });

    expect(getWaypointGuidance(reading, TARGET)).toMatchObject({
      status: 'nearby',
      radiusM: 50,
      bearingDeg: expect.closeTo(180),
    });
  });

  it('is not claimed from a fix that 10 s at 10 m/s have outdated', () => {
    const reading = createReading(2, { speedMs: 10, courseDeg: 0 }, 10_000);

    expect(getWaypointGuidance(reading, TARGET)).toMatchObject({
      status: 'nearby',
      radiusM: 108,
    });
  });
});

describe('the age of a mark', () => {
  const mark = { accuracyM: 4, createdAt: '2027-01-10T12:00:00Z' };

  it('is given within the hour', () => {
    expect(getRecentMarkAgeMs(mark, Date.parse('2027-01-10T12:59:00Z'))).toBe(
      3_540_000,
    );
  });

  it('is left out after an hour', () => {
    expect(
      getRecentMarkAgeMs(mark, Date.parse('2027-01-10T13:00:00Z')),
    ).toBeNull();
  });

  it('is left out for a typed position', () => {
    const typed = { ...mark, accuracyM: null };

    expect(
      getRecentMarkAgeMs(typed, Date.parse('2027-01-10T12:01:00Z')),
    ).toBeNull();
  });
});

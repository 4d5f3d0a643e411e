import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { createMapLines, getTargetLine } from '~/lib/map/lines';
import {
  createBearingTarget,
  createWaypointTarget,
} from '~test/support/storedState';

const STYLE = { id: 'track', color: '#B0219B', width: 4, hasEndDot: true };
const LONDON = { lat: 51.5, lon: -0.12 };
const SEGMENT = [LONDON, { lat: 51.6, lon: -0.12 }];

describe('createMapLines', () => {
  it('splits a line at the antimeridian', () => {
    const line = [
      { lat: 10, lon: 179 },
      { lat: 14, lon: -177 },
    ];

    expect(
      createMapLines([line], STYLE).map(({ positions }) => positions),
    ).toEqual([
      [
        { lat: 10, lon: 179 },
        { lat: 11, lon: 180 },
      ],
      [
        { lat: 11, lon: -180 },
        { lat: 14, lon: -177 },
      ],
    ]);
  });

  it('drops a segment of fewer than two positions', () => {
    expect(createMapLines([[], [LONDON]], STYLE)).toEqual([]);
  });

  it('gives only the last segment the end dot', () => {
    expect(createMapLines([SEGMENT, SEGMENT], STYLE)).toMatchObject([
      { id: 'track 0', hasEndDot: false },
      { id: 'track 1', hasEndDot: true },
    ]);
  });

  it('keeps the identity of a segment', () => {
    expect(createMapLines([SEGMENT], STYLE)[0]?.positions).toBe(SEGMENT);
  });
});

describe('getTargetLine', () => {
  const NEW_YORK = createWaypointTarget('New York', 40.7, -74);

  it('ends at a waypoint', () => {
    expect(getTargetLine(LONDON, NEW_YORK, null).at(-1)).toEqual({
      lat: expect.closeTo(40.7, 6),
      lon: expect.closeTo(-74, 6),
    });
  });

  it('leaves for a distant waypoint on the bearing that Compass shows', () => {
    const [, next = LONDON] = getTargetLine(LONDON, NEW_YORK, null);

    expect(getDistanceAndBearing(LONDON, next).bearingDeg).toBeCloseTo(
      288.4,
      0,
    );
  });

  it.each([
    ['true', 120],
    ['magnetic', 135],
  ] as const)(
    'draws a %s bearing of 120° at %d° with a declination of 15°',
    (reference, expectedDeg) => {
      const line = getTargetLine(
        LONDON,
        createBearingTarget(120, reference),
        15,
      );

      expect(
        getDistanceAndBearing(LONDON, line.at(-1) ?? LONDON).bearingDeg,
      ).toBeCloseTo(expectedDeg);
    },
  );

  it('is empty for a magnetic bearing without a declination', () => {
    expect(getTargetLine(LONDON, createBearingTarget(120), null)).toEqual([]);
  });
});

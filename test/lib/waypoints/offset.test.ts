import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { getOffsetPosition } from '~/lib/waypoints/offset';

const DATE = new Date('2027-01-10T12:00:00Z');
/** The declination is +14.8° on DATE. */
const SEATTLE = { lat: 47.6, lon: -122.33, altM: null };

it('goes along a true bearing', () => {
  const position = getOffsetPosition(
    { lat: 0, lon: 0, altM: null },
    { bearing: { angleDeg: 90, reference: 'true' }, distanceM: 111_319.49 },
    DATE,
  );

  expect(position.lat).toBeCloseTo(0, 7);
  expect(position.lon).toBeCloseTo(1, 7);
});

it('adds the declination at the origin to a magnetic bearing', () => {
  const position = getOffsetPosition(
    SEATTLE,
    { bearing: { angleDeg: 350, reference: 'magnetic' }, distanceM: 500 },
    DATE,
  );

  expect(getDistanceAndBearing(SEATTLE, position).bearingDeg).toBeCloseTo(
    4.8,
    1,
  );
});

it('crosses the antimeridian', () => {
  const position = getOffsetPosition(
    { lat: 0, lon: 179.5, altM: null },
    { bearing: { angleDeg: 90, reference: 'true' }, distanceM: 111_319.49 },
    DATE,
  );

  expect(position.lon).toBeCloseTo(-179.5, 7);
});

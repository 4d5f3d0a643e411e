import { buildGpx } from '~/lib/waypoints/gpx/buildGpx';
import { createWaypoint } from '~test/support/waypoints';

it('writes GPX 1.1 with the elements in schema order', () => {
  expect(buildGpx([createWaypoint({ altM: 56.2 })])).toBe(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Northmark" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="47.6000000" lon="-122.3300000">
    <ele>56.20</ele>
    <time>2026-06-21T12:00:00.000Z</time>
    <name>Car</name>
  </wpt>
</gpx>
`,
  );
});

it('omits an unknown altitude', () => {
  expect(buildGpx([createWaypoint({ altM: null })])).not.toContain('<ele');
});

it('writes tiny coordinates without an exponent or a negative zero', () => {
  expect(buildGpx([createWaypoint({ lat: 1e-7, lon: -1e-9 })])).toContain(
    'lat="0.0000001" lon="0.0000000"',
  );
});

it('writes longitude 180 as -180', () => {
  expect(buildGpx([createWaypoint({ lon: 180 })])).toContain(
    'lon="-180.0000000"',
  );
});

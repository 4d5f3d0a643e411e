import { buildGpx } from '~/lib/waypoints/gpx/buildGpx';
import { splitIntoExportParts } from '~/lib/waypoints/gpx/exportParts';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import { createWaypoints } from '~test/support/waypoints';

it.each([
  [10_000, [10_000]],
  [10_001, [10_000, 1]],
])('splits %d waypoints into files of %j', (count, expectedCounts) => {
  const parts = splitIntoExportParts(createWaypoints(count));

  expect(parts.map(part => part.length)).toEqual(expectedCounts);
});

it('keeps a full file of the longest escaped names under 20 MB', () => {
  const name = normalizeWaypointName('"'.repeat(5000));
  const waypoints = createWaypoints(10_000, () => ({ name, altM: -99_999 }));

  expect(Buffer.byteLength(buildGpx(waypoints))).toBeLessThan(20_971_520);
});

import fc from 'fast-check';

import { formatWaypoint } from '~/lib/gpx/buildGpx';
import { splitIntoExportParts } from '~/lib/gpx/exportParts';
import { formatFileTitle, parseFileTitle } from '~/lib/gpx/fileNames';
import { readGpx } from '~/lib/gpx/readGpx';
import {
  insertTrack,
  listTracks,
  readTrackSegments,
} from '~/lib/tracks/repository';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import { normalizeWaypointNote } from '~/lib/waypoints/note';
import { insertWaypoints, listWaypoints } from '~/lib/waypoints/repository';
import type { SqlDatabase } from '~/services/storage';
import { createMigratedDatabase } from '~test/support/database';
import { buildGpx } from '~test/support/gpx';
import {
  createLongTrack,
  createNewTrack,
  RIDGE_CORNERS,
} from '~test/support/tracks';
import { createWaypoint, createWaypoints } from '~test/support/waypoints';

import { exportDatabase, importContent } from './support';

const BENCHMARK = createWaypoint({
  altM: 56.2,
  accuracyM: 3.5,
  note: 'Bolt\nin the <wall>',
});

let database: SqlDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

async function restoreBackup(): Promise<SqlDatabase> {
  const restored = await createMigratedDatabase();
  await importContent(restored, await exportDatabase(database));
  return restored;
}

describe('format', () => {
  it('is GPX 1.1 with the elements in schema order', async () => {
    const points = [
      { lat: 1, lon: 2, altM: 3, time: 1_782_043_200_000 },
      { lat: 4, lon: 5, altM: null },
    ];
    await insertWaypoints(database, [BENCHMARK]);
    await insertTrack(database, createNewTrack({ segments: [points] }));

    expect(await exportDatabase(database)).toBe(
      `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Northmark" xmlns="http://www.topografix.com/GPX/1/1" xmlns:northmark="urn:northmark:gpx:1">
<wpt lat="47.6000000" lon="-122.3300000"><ele>56.2</ele><time>2026-06-21T12:00:00.000Z</time><name>Car</name><desc>Bolt
in the &lt;wall&gt;</desc><extensions><northmark:accuracy>3.5</northmark:accuracy></extensions></wpt>
<trk><name>Ridge</name>
<trkseg>
<trkpt lat="1.0000000" lon="2.0000000"><ele>3</ele><time>2026-06-21T12:00:00.000Z</time></trkpt>
<trkpt lat="4.0000000" lon="5.0000000"></trkpt>
</trkseg>
</trk>
</gpx>
`,
    );
  });

  it.each([
    [{ lat: 1e-7, lon: -1e-9 }, 'lat="0.0000001" lon="0.0000000"'],
    [{ lat: 1, lon: 180 }, 'lon="-180.0000000"'],
  ])('writes %j as %s', (position, text) => {
    expect(formatWaypoint(createWaypoint(position))).toContain(text);
  });
});

describe('round trip', () => {
  it("keeps a waypoint's note, height, accuracy and date", async () => {
    await insertWaypoints(database, [BENCHMARK]);

    expect(await listWaypoints(await restoreBackup())).toEqual([
      { ...BENCHMARK, id: expect.any(String) },
    ]);
  });

  it('keeps any name and note', async () => {
    const unit = fc.oneof(
      fc.constantFrom(
        '<',
        '&',
        ']]>',
        '</wpt>',
        '&#65;',
        '$&',
        ' ',
        '\r\n',
        '👨‍👩‍👧',
      ),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const texts = fc.record({
      name: fc.string({ unit }).map(normalizeWaypointName).filter(Boolean),
      note: fc.string({ unit }).map(normalizeWaypointNote),
    });

    await fc.assert(
      fc.asyncProperty(texts, async text => {
        const bytes = Buffer.from(buildGpx([createWaypoint(text)]));

        expect((await readGpx(bytes)).waypoints).toMatchObject([text]);
      }),
    );
  });

  it("keeps a track's points and totals", async () => {
    const segments = [createLongTrack(2500), RIDGE_CORNERS];
    const track = await insertTrack(database, createNewTrack({ segments }));

    const restored = await restoreBackup();

    const [copy] = await listTracks(restored);
    expect(copy).toEqual({
      ...track,
      id: copy?.id,
      createdAt: copy?.createdAt,
    });
    expect(await readTrackSegments(restored, copy?.id ?? '')).toEqual(
      await readTrackSegments(database, track.id),
    );
  });

  it('adds nothing to the database that it came from', async () => {
    await insertTrack(database, createNewTrack());
    await insertWaypoints(database, [
      createWaypoint({ id: 'a', lat: 47.60000005123, lon: 180 }),
      createWaypoint({ id: 'b', lat: -1e-9, name: ' Bell\u0007\n2' }),
    ]);

    expect(
      await importContent(database, await exportDatabase(database)),
    ).toMatchObject({
      addedWaypointIds: [],
      addedTrackIds: [],
    });
  });
});

describe('parts', () => {
  it('split waypoints at the limit of an import', () => {
    const parts = splitIntoExportParts({
      waypoints: createWaypoints(50_001),
      tracks: [],
    });

    expect(parts.map(({ waypoints }) => waypoints.length)).toEqual([50_000, 1]);
  });

  it('split tracks at the limit of their points', async () => {
    const track = await insertTrack(database, createNewTrack());
    const tracks = [300_000, 200_000, 2].map(pointCount => ({
      ...track,
      pointCount,
    }));

    const parts = splitIntoExportParts({ waypoints: [], tracks });

    expect(parts.map(part => part.tracks.length)).toEqual([2, 1]);
  });

  it('split long notes at the limit of the size', () => {
    const note = '&'.repeat(2000);
    const waypoints = createWaypoints(11_000, () => ({ note }));

    expect(splitIntoExportParts({ waypoints, tracks: [] })).toHaveLength(2);
  });
});

describe('file names', () => {
  it.each([
    ['Über den Grat', 'Über-den-Grat'],
    ['../../a/b?', 'a-b'],
    ['⛺', 'northmark'],
  ])('write the title %j as %j', (title, expected) => {
    expect(formatFileTitle(title)).toBe(expected);
  });

  it.each([
    ['Eiger_Trail.GPX', 'Eiger Trail'],
    ['primary:Download/Ridge.gpx', 'Ridge'],
    ['1000042', null],
  ])('give %j the title %j', (fileName, expected) => {
    expect(parseFileTitle(fileName)).toBe(expected);
  });
});

import { TaskAbortedError } from '~/lib/async/task';
import { importGpx, undoImport } from '~/lib/gpx/importGpx';
import { listTracks } from '~/lib/tracks/repository';
import { insertWaypoints, listWaypoints } from '~/lib/waypoints/repository';
import type { SqlDatabase } from '~/services/storage';
import { createMigratedDatabase } from '~test/support/database';
import {
  createGpx,
  createTrackXml,
  createWaypointXml,
} from '~test/support/gpx';
import { createWaypoint } from '~test/support/waypoints';

import { IMPORT_DEFAULTS, importContent } from './support';

const CAR_XML = createWaypointXml('Car');
const UNNAMED_XML = '<wpt lat="1" lon="2"/>';
const TRACK_XML = createTrackXml(2);
const ROUTE_XML =
  '<rte><name>Crossing</name><rtept lat="47.6" lon="-122.33"><name>Car</name></rtept><rtept lat="47.7" lon="-122.33"><name>Pass</name></rtept></rte>';
const MAX_SIZE_BYTES = 104_857_600;

let database: SqlDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

const importXml = (content: string) =>
  importContent(database, createGpx(content));

async function listNames() {
  const items = [
    ...(await listWaypoints(database)),
    ...(await listTracks(database)),
  ];
  return items.map(({ name }) => name).sort();
}

it('adds a route as a track, and its named points as waypoints', async () => {
  await importXml(ROUTE_XML);

  expect(await listNames()).toEqual(['Car', 'Crossing', 'Pass']);
});

it('dates a waypoint without a time at the import', async () => {
  await importXml(CAR_XML);

  expect(await listWaypoints(database)).toMatchObject([
    { createdAt: '2027-01-10T09:00:00.000Z' },
  ]);
});

it('undoes an import, and leaves what was there before', async () => {
  await insertWaypoints(database, [createWaypoint()]);

  await undoImport(database, await importXml(ROUTE_XML));

  expect(await listNames()).toEqual(['Car']);
});

describe('a backup of the first release', () => {
  const BACKUP_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Northmark" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="47.6000001" lon="-122.3300002">
    <ele>1204.50</ele>
    <time>2026-06-21T12:00:00.000Z</time>
    <name>Tom&apos;s &quot;hut&quot; &amp; spring</name>
  </wpt>
</gpx>`;
  const NAME = 'Tom\'s "hut" & spring';

  it('imports whole', async () => {
    await importContent(database, BACKUP_GPX);

    expect(await listWaypoints(database)).toMatchObject([
      {
        name: NAME,
        lat: 47.6000001,
        lon: -122.3300002,
        altM: 1204.5,
        createdAt: '2026-06-21T12:00:00.000Z',
      },
    ]);
  });

  it('adds no waypoint again whose coordinates it rounded at a tie', async () => {
    await insertWaypoints(database, [
      createWaypoint({ name: NAME, lat: 47.60000015, lon: -122.33000015 }),
    ]);

    const report = await importContent(database, BACKUP_GPX);

    expect(report.addedWaypointIds).toEqual([]);
  });
});

describe('report', () => {
  it.each([
    ['duplicate', CAR_XML + CAR_XML, 'Car'],
    ['duplicate', TRACK_XML + TRACK_XML, 'Walk'],
    [
      'noPosition',
      '<wpt lat="0" lon="0"><name>Stage 2</name></wpt>',
      'Stage 2',
    ],
    ['tooFewPoints', createTrackXml(1), 'Walk'],
    ['tooFewPoints', createTrackXml(0), 'Walk'],
    [
      'invalidPoints',
      TRACK_XML.replace('<trkseg>', '<trkseg><trkpt/>'),
      'Walk',
    ],
    ['invalidValues', TRACK_XML.replace('12.5', 'high'), 'Walk'],
    ['unnamed', UNNAMED_XML, 'Place 1'],
    ['unnamed', TRACK_XML.replace('Walk', ''), 'Track 1'],
    [
      'shortened',
      CAR_XML.replace('</wpt>', `<desc>${'a'.repeat(2001)}</desc></wpt>`),
      'Car',
    ],
    [
      'ignoredElements',
      CAR_XML.replace('</wpt>', '<sym>Flag</sym></wpt>'),
      'sym',
    ],
  ])('has the notice %s (case %#)', async (reason, content, name) => {
    expect((await importXml(content)).notices).toEqual([
      { reason, count: 1, names: [name] },
    ]);
  });

  it('names text whose bytes are not in the declared encoding', async () => {
    const bytes = Buffer.from(createGpx(createWaypointXml('Café')), 'latin1');

    expect((await importContent(database, bytes)).notices).toEqual([
      { reason: 'undecodable', count: 1, names: ['Caf\uFFFD'] },
    ]);
  });

  it('has no notice for a route point that repeats a waypoint', async () => {
    expect((await importXml(CAR_XML + ROUTE_XML)).notices).toEqual([]);
  });
});

describe('duplicates', () => {
  it.each([
    ['named items', CAR_XML + TRACK_XML + ROUTE_XML],
    ['a shortened name', createWaypointXml('Camp ⛺ '.repeat(50))],
  ])('adds nothing on a second import of %s', async (_name, content) => {
    await importXml(content);

    expect(await importXml(content)).toMatchObject({
      addedWaypointIds: [],
      addedTrackIds: [],
    });
  });

  it('adds no unnamed waypoint again after a change of language', async () => {
    await importXml(UNNAMED_XML);

    await importContent(database, createGpx(UNNAMED_XML), {
      defaults: {
        ...IMPORT_DEFAULTS,
        getWaypointName: number => `Ort ${number}`,
      },
    });

    expect(await listNames()).toEqual(['Place 1']);
  });

  it.each([
    ['name at the same position', CAR_XML + createWaypointXml('Camp')],
    [
      'position with the same name',
      CAR_XML + createWaypointXml('Car', '47.60001'),
    ],
    [
      'track with the same name',
      TRACK_XML + TRACK_XML.replace('47.6000000', '47.6000001'),
    ],
  ])('adds another %s', async (_name, content) => {
    await importXml(content);

    expect(await listNames()).toHaveLength(2);
  });
});

describe('progress', () => {
  const LARGE_GPX = createGpx(createTrackXml(500));

  it('rises in steps to 1', async () => {
    const fractions: number[] = [];

    await importContent(database, LARGE_GPX, {
      onProgress: each => fractions.push(each),
    });

    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it('adds nothing when it is cancelled', async () => {
    const controller = new AbortController();

    await expect(
      importContent(database, LARGE_GPX, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toThrow(TaskAbortedError);

    expect(await listNames()).toEqual([]);
  });
});

describe('failures', () => {
  function startImport(sizeBytes: number | null, readDocument: jest.Mock) {
    const documentPicker = {
      pickDocument: jest.fn(),
      readDocument,
      releaseDocument: jest.fn(),
    };
    const result = importGpx(
      { uri: 'content://trip', name: 'trip.gpx', sizeBytes },
      { documentPicker, database, defaults: IMPORT_DEFAULTS },
    );
    return { result, ...documentPicker };
  }

  it('refuses a file over 100 MB without reading it', async () => {
    const { result, readDocument } = startImport(MAX_SIZE_BYTES + 1, jest.fn());

    await expect(result).rejects.toMatchObject({
      failure: { limitName: 'sizeMb' },
    });
    expect(readDocument).not.toHaveBeenCalled();
  });

  it('refuses a file over 100 MB whose size was not reported', async () => {
    const bytes = new Uint8Array(MAX_SIZE_BYTES + 1);

    const { result } = startImport(null, jest.fn().mockResolvedValue(bytes));

    await expect(result).rejects.toMatchObject({
      failure: { limitName: 'sizeMb' },
    });
  });

  it('releases a document that it refuses', async () => {
    const { result, releaseDocument } = startImport(
      MAX_SIZE_BYTES + 1,
      jest.fn(),
    );

    await expect(result).rejects.toThrow('overLimit');
    expect(releaseDocument).toHaveBeenCalledTimes(1);
  });

  it('reports a read that fails', async () => {
    const { result } = startImport(
      10,
      jest.fn().mockRejectedValue(new Error('revoked')),
    );

    await expect(result).rejects.toMatchObject({
      failure: { cause: 'unreadable' },
    });
  });

  it('adds no waypoint when a track cannot be saved', async () => {
    const content = createGpx(CAR_XML + TRACK_XML + createTrackXml(3));
    const defaults = { ...IMPORT_DEFAULTS, createId: () => 'same' };

    await expect(
      importContent(database, content, { defaults }),
    ).rejects.toThrow('UNIQUE');

    expect(await listNames()).toEqual([]);
  });
});

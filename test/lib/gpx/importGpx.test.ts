import { randomUUID } from 'node:crypto';

import { buildGpx } from '~/lib/waypoints/gpx/buildGpx';
import { importGpx } from '~/lib/waypoints/gpx/importGpx';
import { insertWaypoints, listWaypoints } from '~/lib/waypoints/repository';
import type { PickedDocument } from '~/services/documentPicker';
import type { SqlDatabase } from '~/services/storage';
import { createSimulatedDocumentPicker } from '~dev/services/documentPicker';
import { createMigratedDatabase } from '~test/support/database';
import {
  createGpx,
  createTrackXml,
  createWaypointXml,
} from '~test/support/gpx';
import { createWaypoint, createWaypoints } from '~test/support/waypoints';

const CAR_XML = createWaypointXml('Car');
const UNNAMED_XML = '<wpt lat="1" lon="2"/>';
const MAX_SIZE_BYTES = 20_971_520;
const TOO_LARGE = { status: 'failed', cause: 'fileTooLarge', maxSizeMb: 20 };

let database: SqlDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

afterEach(() => {
  jest.useRealTimers();
});

function importBytes(
  bytes: Uint8Array | null,
  overrides: Partial<Parameters<typeof importGpx>[0]> = {},
) {
  return importGpx({
    documentPicker: createSimulatedDocumentPicker(async () => bytes),
    database,
    clock: { getTimeMs: () => Date.parse('2027-01-10T09:00:00Z') },
    createId: randomUUID,
    getDefaultName: ordinal => `Place ${ordinal}`,
    ...overrides,
  });
}

function importText(text: string) {
  return importBytes(Buffer.from(text));
}

function importDocument(overrides: Partial<PickedDocument>) {
  const pickDocument = async () => ({
    sizeBytes: null,
    readBytes: async () => Buffer.from(createGpx(CAR_XML)),
    release: () => undefined,
    ...overrides,
  });
  return importBytes(null, { documentPicker: { pickDocument } });
}

it('restores an export into an empty database', async () => {
  const waypoint = createWaypoint({ name: '<Tom & Ann> ⛺', altM: 56.2 });

  await importText(buildGpx([waypoint]));

  expect(await listWaypoints(database)).toEqual([
    { ...waypoint, id: expect.any(String) },
  ]);
});

it('reads a file with a byte-order mark and CRLF line ends', async () => {
  const text = `\uFEFF${createGpx(CAR_XML).replaceAll('\n', '\r\n')}`;

  expect(await importText(text)).toMatchObject({ addedCount: 1 });
});

it('supplies a missing name and time', async () => {
  await importText(createGpx(UNNAMED_XML));

  expect(await listWaypoints(database)).toMatchObject([
    { name: 'Place 1', createdAt: '2027-01-10T09:00:00.000Z' },
  ]);
});

it('reports what it skipped and why', async () => {
  const text = createGpx(
    CAR_XML + createWaypointXml('Hut', '147') + CAR_XML + createTrackXml(2),
  );

  expect(await importText(text)).toEqual({
    status: 'imported',
    addedCount: 1,
    skipped: [
      { ordinal: 2, name: 'Hut', reason: 'invalidCoordinates' },
      { ordinal: 3, name: 'Car', reason: 'duplicate' },
    ],
    skippedTrackCount: 1,
    skippedRouteCount: 0,
  });
});

describe('duplicates', () => {
  it('adds nothing on a second import', async () => {
    const text = createGpx(CAR_XML + UNNAMED_XML);

    await importText(text);
    await importText(text);

    expect(await listWaypoints(database)).toHaveLength(2);
  });

  it('adds no unnamed waypoint again after a change of language', async () => {
    const bytes = Buffer.from(createGpx(UNNAMED_XML));
    await importBytes(bytes);

    await importBytes(bytes, { getDefaultName: ordinal => `Ort ${ordinal}` });

    expect(await listWaypoints(database)).toMatchObject([{ name: 'Place 1' }]);
  });

  it('adds no waypoint again whose name was shortened', async () => {
    const text = createGpx(createWaypointXml('Camp ⛺ '.repeat(50)));

    await importText(text);
    await importText(text);

    expect(await listWaypoints(database)).toHaveLength(1);
  });

  it('adds nothing from its own export', async () => {
    const waypoints = [
      createWaypoint({ id: 'a', lat: 47.60000005123, lon: 180 }),
      createWaypoint({ id: 'b', lat: -1e-9, name: ' Bell\u0007\n2' }),
    ];
    await insertWaypoints(database, waypoints);

    expect(await importText(buildGpx(waypoints))).toMatchObject({
      addedCount: 0,
    });
  });

  it.each([
    ['name at the same position', createWaypointXml('Camp')],
    ['position with the same name', createWaypointXml('Car', '47.60001')],
  ])('adds another %s', async (_description, xml) => {
    expect(await importText(createGpx(CAR_XML + xml))).toMatchObject({
      addedCount: 2,
    });
  });
});

describe('limits', () => {
  it('refuses a file over 20 MB without reading it', async () => {
    const readBytes = jest.fn();

    const result = await importDocument({
      sizeBytes: MAX_SIZE_BYTES + 1,
      readBytes,
    });

    expect(result).toEqual(TOO_LARGE);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('refuses a file over 20 MB whose size was not reported', async () => {
    const readBytes = async () => new Uint8Array(MAX_SIZE_BYTES + 1);

    expect(await importDocument({ readBytes })).toEqual(TOO_LARGE);
  });

  it('accepts a file of exactly 20 MB', async () => {
    expect(await importDocument({ sizeBytes: MAX_SIZE_BYTES })).toMatchObject({
      addedCount: 1,
    });
  });

  it('accepts 10,000 waypoints', async () => {
    expect(await importText(buildGpx(createWaypoints(10_000)))).toMatchObject({
      addedCount: 10_000,
    });
  });

  it('refuses 10,001 waypoints', async () => {
    expect(await importText(createGpx(CAR_XML.repeat(10_001)))).toEqual({
      status: 'failed',
      cause: 'tooManyWaypoints',
      maxCount: 10_000,
    });
  });
});

describe('failures', () => {
  it('reports a cancelled picker', async () => {
    expect(await importBytes(null)).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['latin1', ''],
    ['utf16le', '\uFEFF'],
  ] as const)('refuses text encoded as %s', async (encoding, byteOrderMark) => {
    const text = byteOrderMark + createGpx(createWaypointXml('Café'));

    expect(await importBytes(Buffer.from(text, encoding))).toEqual({
      status: 'failed',
      cause: 'notUtf8',
    });
  });

  it('reports a read that fails', async () => {
    const readBytes = () => Promise.reject(new Error('permission revoked'));

    expect(await importDocument({ readBytes })).toMatchObject({
      cause: 'unreadable',
    });
  });

  it('reports a read that hangs', async () => {
    jest.useFakeTimers();

    const result = importDocument({ readBytes: () => new Promise(() => {}) });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toMatchObject({ cause: 'unreadable' });
  });

  it('releases a document that it refuses', async () => {
    const release = jest.fn();

    await importDocument({ sizeBytes: MAX_SIZE_BYTES + 1, release });

    expect(release).toHaveBeenCalledTimes(1);
  });

  it('adds nothing when a later row cannot be saved', async () => {
    const bytes = Buffer.from(buildGpx(createWaypoints(200)));
    let idCount = 0;
    const createCollidingId = () => String(idCount++ % 199);

    const result = await importBytes(bytes, { createId: createCollidingId });

    expect(result).toMatchObject({ status: 'failed', cause: 'saveFailed' });
    expect(await listWaypoints(database)).toEqual([]);
  });
});

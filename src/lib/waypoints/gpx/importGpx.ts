import { awaitWithTimeout } from '~/lib/async/timeout';
import type { Position } from '~/lib/geo/types';
import { decodeXml } from '~/lib/xml/decodeXml';
import type { ClockService } from '~/services/clock';
import type { DocumentPickerService } from '~/services/documentPicker';
import type { SqlDatabase } from '~/services/storage';

import { normalizeWaypointName } from '../name';
import { insertWaypoints, listWaypoints } from '../repository';
import type { Waypoint } from '../types';
import { formatGpxPosition } from './buildGpx';
import { type GpxWaypoint, parseGpx } from './parseGpx';
import {
  GpxError,
  type GpxFailure,
  type GpxImportResult,
  MAX_GPX_SIZE_MB,
  type SkippedWaypoint,
} from './types';

interface ImportDependencies {
  documentPicker: DocumentPickerService;
  database: SqlDatabase;
  clock: Pick<ClockService, 'getTimeMs'>;
  createId: () => string;
  /** Names a waypoint that has no name. `ordinal` counts the file's waypoints from 1. */
  getDefaultName: (ordinal: number) => string;
}

const MAX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

// A cloud provider can download the document during the read.
const READ_TIMEOUT_MS = 60_000;

/** Gives every error of `runStep` that is not already a GpxError the cause in `failure`. */
async function runImportStep<Result>(
  failure: GpxFailure,
  runStep: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runStep();
  } catch (error) {
    throw error instanceof GpxError ? error : new GpxError(failure);
  }
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_SIZE_BYTES) {
    throw new GpxError({ cause: 'fileTooLarge', maxSizeMb: MAX_GPX_SIZE_MB });
  }
}

async function readPickedBytes(
  documentPicker: DocumentPickerService,
): Promise<Uint8Array | null> {
  const document = await documentPicker.pickDocument();
  if (!document) return null;

  try {
    if (document.sizeBytes !== null) assertSizeWithinLimit(document.sizeBytes);
    const bytes = await awaitWithTimeout(
      document.readBytes(),
      'readBytes',
      READ_TIMEOUT_MS / 1000,
    );
    assertSizeWithinLimit(bytes.byteLength);
    return bytes;
  } finally {
    document.release();
  }
}

// The exported precision makes a stored waypoint equal to its own export.
function getPositionKey(position: Position): string {
  const { lat, lon } = formatGpxPosition(position);
  return `${lat},${lon}`;
}

/** A duplicate has the position and name of an earlier waypoint, or its position and no name. */
async function saveNewWaypoints(
  gpxWaypoints: readonly GpxWaypoint[],
  { database, clock, createId, getDefaultName }: ImportDependencies,
) {
  const namesByPosition = new Map<string, Set<string>>();
  const addName = (positionKey: string, name: string) => {
    const names = namesByPosition.get(positionKey) ?? new Set();
    namesByPosition.set(positionKey, names.add(name));
  };
  for (const waypoint of await listWaypoints(database)) {
    addName(getPositionKey(waypoint), normalizeWaypointName(waypoint.name));
  }

  const importedAt = new Date(clock.getTimeMs()).toISOString();
  const added: Waypoint[] = [];
  const skipped: SkippedWaypoint[] = [];

  gpxWaypoints.forEach(({ name, position, altM, createdAt }, index) => {
    const ordinal = index + 1;
    if (!position) {
      skipped.push({ ordinal, name, reason: 'invalidCoordinates' });
      return;
    }

    const positionKey = getPositionKey(position);
    const names = namesByPosition.get(positionKey);
    if (names && (name === null || names.has(name))) {
      skipped.push({ ordinal, name, reason: 'duplicate' });
      return;
    }

    const waypoint = {
      id: createId(),
      name: name ?? getDefaultName(ordinal),
      ...position,
      altM,
      createdAt: createdAt ?? importedAt,
    };
    added.push(waypoint);
    addName(positionKey, waypoint.name);
  });

  await insertWaypoints(database, added);
  return { addedCount: added.length, skipped };
}

/** Lets the user pick a file, and adds its new waypoints in one transaction. A failure adds nothing. */
export async function importGpx(
  dependencies: ImportDependencies,
): Promise<GpxImportResult> {
  try {
    const bytes = await runImportStep({ cause: 'unreadable' }, () =>
      readPickedBytes(dependencies.documentPicker),
    );
    if (!bytes) return { status: 'cancelled' };

    const text = await runImportStep({ cause: 'notUtf8' }, () =>
      decodeXml(bytes),
    );
    const content = await runImportStep(
      { cause: 'malformed', lineNumber: null },
      () => parseGpx(text),
    );
    const counts = await saveNewWaypoints(content.waypoints, dependencies);

    return {
      status: 'imported',
      ...counts,
      skippedTrackCount: content.trackCount,
      skippedRouteCount: content.routeCount,
    };
  } catch (error) {
    return error instanceof GpxError
      ? { status: 'failed', ...error.failure }
      : { status: 'failed', cause: 'saveFailed', error };
  }
}

import type { CoordinateFormat } from '~/lib/geo/types';
import { SHARE_ROOT_DIRECTORY } from '~/lib/photos/paths';
import { DiskFullError } from '~/lib/storage/diskFull';
import type { FilePath } from '~/services/files';

import { buildCsv } from './buildCsv';
import { buildKml, buildPlacemark } from './buildKml';
import { copyPhoto } from './copyPhoto';
import {
  assignEntryNames,
  buildArchiveName,
  CSV_FILE_NAME,
  KML_FILE_NAME,
} from './fileNames';
import { getRequiredSpaceBytes, type ExportPlan } from './planExport';
import { buildExportRecord, type ExportRecord } from './record';
import { prepareShareDirectory } from './shareDirectory';
import type { ExportServices } from './types';

/** The share of the progress that copying takes; archiving takes the rest. */
const STAGING_FRACTION = 0.4;

const MIN_FREE_SPACE_BYTES = 1024 * 1024;

export interface ExportOptions {
  coordFormat: CoordinateFormat;
  signal: AbortSignal;
  /** Reports from 0 to 1, after each file. */
  onProgress: (fraction: number) => void;
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal was aborted during the export');
}

/** Gives up the retained files of earlier shares before it refuses. */
async function ensureFreeSpace({ files }: ExportServices, plan: ExportPlan) {
  const hasSpace = async () =>
    (await files.getFreeSpaceBytes()) >= getRequiredSpaceBytes(plan);

  if (await hasSpace()) return;
  await files.deleteDirectory(SHARE_ROOT_DIRECTORY);
  if (!(await hasSpace())) throw new DiskFullError('the export');
}

async function stageFiles(
  { files }: ExportServices,
  plan: ExportPlan,
  directory: FilePath,
  { coordFormat, signal, onProgress }: ExportOptions,
): Promise<void> {
  const records: ExportRecord[] = [];
  const placemarks: string[] = [];

  for (const entry of assignEntryNames(plan.photos)) {
    assertNotAborted(signal);
    await copyPhoto(files, entry.photo, `${directory}/${entry.entryName}`);
    const record = buildExportRecord(entry, coordFormat);
    records.push(record);
    placemarks.push(buildPlacemark(record));
    onProgress((STAGING_FRACTION * records.length) / plan.photos.length);
  }

  await files.writeFile(`${directory}/${CSV_FILE_NAME}`, buildCsv(records));
  await files.writeFile(`${directory}/${KML_FILE_NAME}`, buildKml(placemarks));
}

async function archiveFiles(
  { archive, files }: ExportServices,
  plan: ExportPlan,
  { directory, archivePath }: { directory: FilePath; archivePath: FilePath },
  { signal, onProgress }: ExportOptions,
): Promise<void> {
  try {
    await archive.createZip({
      directoryUri: files.getUri(directory),
      archiveUri: files.getUri(archivePath),
      signal,
      onProgress: fraction =>
        onProgress(STAGING_FRACTION + (1 - STAGING_FRACTION) * fraction),
    });

    // The iOS archiver ignores write errors within an entry. Nothing is compressed, so a smaller file is incomplete.
    const sizeBytes = (await files.getInfo(archivePath))?.sizeBytes ?? 0;
    if (sizeBytes < plan.photoSizeBytes) {
      throw new Error(
        `archive must have at least ${plan.photoSizeBytes} bytes, received ${sizeBytes}`,
      );
    }
  } catch (error) {
    throw (await files.getFreeSpaceBytes()) < MIN_FREE_SPACE_BYTES
      ? new DiskFullError(archivePath, { cause: error })
      : error;
  }
}

/**
 * Writes the plan's photos, the CSV and the KML into one ZIP and returns its path. At most one photo is in
 * memory. After a failure or an abort, both of which reject, nothing that it wrote remains.
 */
export async function exportPhotos(
  services: ExportServices,
  plan: ExportPlan,
  options: ExportOptions,
): Promise<FilePath> {
  const { files, clock } = services;
  await ensureFreeSpace(services, plan);

  const timeMs = clock.getTimeMs();
  const archiveName = buildArchiveName(plan.photos, {
    timeMs,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
  });
  const shareDirectory = await prepareShareDirectory(services);
  const directory: FilePath = `${shareDirectory}/staging`;
  const archivePath: FilePath = `${shareDirectory}/${archiveName}`;

  try {
    await stageFiles(services, plan, directory, options);
    await archiveFiles(services, plan, { directory, archivePath }, options);
    assertNotAborted(options.signal);
    await files.deleteDirectory(directory);
    return archivePath;
  } catch (error) {
    // Start-up deletes what a failed clean-up leaves.
    await files.deleteDirectory(shareDirectory).catch(() => undefined);
    throw error;
  }
}

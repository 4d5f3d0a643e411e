import { TaskAbortedError } from '~/lib/async/task';
import type { CoordinateFormat } from '~/lib/geo/types';
import { DiskFullError } from '~/lib/storage/diskFull';
import type { FilePath } from '~/services/files';

import { buildCsv } from './buildCsv';
import { buildKml, buildPlacemark } from './buildKml';
import { copyPhoto } from './copyPhoto';
import { assignEntryNames, CSV_FILE_NAME, KML_FILE_NAME } from './fileNames';
import type { ExportPlan } from './planExport';
import { buildExportRecord, type ExportRecord } from './record';
import type { ExportServices } from './types';

/** The share of the progress that copying takes; archiving takes the rest. */
const STAGING_FRACTION = 0.4;

const MIN_FREE_SPACE_BYTES = 1024 * 1024;

interface ArchiveOptions {
  coordFormat: CoordinateFormat;
  signal: AbortSignal;
  /** Reports from 0 to 1, after each file. */
  onProgress: (fraction: number) => void;
}

async function stageFiles(
  { files }: ExportServices,
  plan: ExportPlan,
  directory: FilePath,
  { coordFormat, signal, onProgress }: ArchiveOptions,
): Promise<void> {
  const records: ExportRecord[] = [];
  const placemarks: string[] = [];

  for (const entry of assignEntryNames(plan.photos)) {
    if (signal.aborted) throw new TaskAbortedError();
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
  { signal, onProgress }: ArchiveOptions,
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

/** Writes the plan's photos, the CSV and the KML into one ZIP. At most one photo is in memory. */
export async function writeArchive(
  services: ExportServices,
  archivePath: FilePath,
  plan: ExportPlan,
  options: ArchiveOptions,
): Promise<void> {
  const directory: FilePath = `${archivePath}.entries`;
  await stageFiles(services, plan, directory, options);
  await archiveFiles(services, plan, { directory, archivePath }, options);
  await services.files.deleteDirectory(directory);
}

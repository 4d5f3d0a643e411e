import { TaskAbortedError } from '~/lib/async/task';
import type { CoordinateFormat } from '~/lib/geo/types';
import type { Photo } from '~/lib/photos/types';
import type { ReportOptions } from '~/lib/report/types';
import { writeReport } from '~/lib/report/writeReport';
import { DiskFullError } from '~/lib/storage/diskFull';
import type { FilePath, FileService } from '~/services/files';

import { buildExportStem } from './fileNames';
import {
  getCommonProjectName,
  getRequiredSpaceBytes,
  type ExportPlan,
} from './planExport';
import { SHARE_ROOT_DIRECTORY, stageShare } from './shareDirectory';
import type { ExportServices } from './types';
import { writeArchive } from './writeArchive';

export type ExportRequest =
  | { kind: 'archive'; coordFormat: CoordinateFormat }
  | ({ kind: 'report' } & ReportOptions);

interface ExportControl {
  signal: AbortSignal;
  /** Reports from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ExportedFile {
  path: FilePath;
  mimeType: string;
  /** The photos whose image a report lacks. */
  unreadablePhotos: Photo[];
}

/** Deletes the retained files of earlier shares before it refuses. */
async function ensureFreeSpace(files: FileService, sizeBytes: number) {
  const hasSpace = async () => (await files.getFreeSpaceBytes()) >= sizeBytes;

  if (await hasSpace()) return;
  await files.deleteDirectory(SHARE_ROOT_DIRECTORY);
  if (!(await hasSpace())) throw new DiskFullError('the export');
}

/** Writes the file to share. After a failure or an abort, both of which reject, nothing that it wrote remains. */
export async function exportPhotos(
  services: ExportServices,
  plan: ExportPlan,
  request: ExportRequest,
  { signal, onProgress }: ExportControl,
): Promise<ExportedFile> {
  const { files, clock } = services;
  await ensureFreeSpace(files, getRequiredSpaceBytes(plan, request.kind));

  const timeMs = clock.getTimeMs();
  const stem = buildExportStem(
    request.kind === 'report' ? request.title : getCommonProjectName(plan),
    { timeMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) },
  );

  function assertNotAborted() {
    if (signal.aborted) throw new TaskAbortedError();
  }

  async function writeFile(directory: FilePath): Promise<ExportedFile> {
    if (request.kind === 'archive') {
      const path: FilePath = `${directory}/${stem}.zip`;
      await writeArchive(services, path, plan, {
        ...request,
        signal,
        onProgress,
      });
      return { path, mimeType: 'application/zip', unreadablePhotos: [] };
    }

    const path: FilePath = `${directory}/${stem}.pdf`;
    const unreadablePhotos = await writeReport(
      services,
      path,
      plan.photos,
      request,
      fraction => {
        assertNotAborted();
        onProgress(fraction);
      },
    );
    return { path, mimeType: 'application/pdf', unreadablePhotos };
  }

  return stageShare(services, plan.photos, async directory => {
    const file = await writeFile(directory);
    assertNotAborted();
    return file;
  });
}

import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskAbortedError } from '~/lib/async/task';
import { describeOutcome } from '~/lib/gpx/describeImport';
import {
  GPX_MIME_TYPE,
  writeGpxFile,
  type GpxSelection,
} from '~/lib/gpx/exportGpx';
import { formatFileTitle, parseFileTitle } from '~/lib/gpx/fileNames';
import type { ImportReport } from '~/lib/gpx/types';
import { TRACKS_QUERY_KEY } from '~/runtime/queryKeys';
import type { ExternalDocument } from '~/services/documentPicker';
import type { FilePath } from '~/services/files';
import { destinationsDeleted } from '~/store/target';

import { useTimeFormatter } from '../useFormatters';
import { useRuntime } from '../useRuntime';
import { useShareFile } from '../useShareFile';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { useToast } from '../useToast';
import { WAYPOINTS_QUERY_KEY } from './waypoints';

const EXPORT_MUTATION_KEY = ['exportGpx'];

// The parser and the decoders' tables load on first use.
const loadImporter = () =>
  require('~/lib/gpx/importGpx') as typeof import('~/lib/gpx/importGpx');

const useRefreshLists = () => {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [WAYPOINTS_QUERY_KEY, TRACKS_QUERY_KEY].map(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
};

/** Returns a function that opens the system's file picker, and calls `onPick` unless the user cancels. */
export const usePickDocument = (
  onPick: (document: ExternalDocument) => void,
) => {
  const { t } = useTranslation();
  const { documentPicker } = useRuntime().services;
  const showToast = useToast();

  const { mutate } = useMutation({
    mutationKey: ['pickDocument'],
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess: document => document && onPick(document),
    onError: () => showToast({ message: t('The file could not be opened.') }),
  });
  return () => mutate();
};

export const useUndoImport = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshLists = useRefreshLists();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['undoImport'],
    mutationFn: (report: ImportReport) =>
      loadImporter().undoImport(database, report),
    onSuccess(_result, { addedWaypointIds, addedTrackIds }) {
      const ids = [...addedWaypointIds, ...addedTrackIds];
      store.dispatch(destinationsDeleted({ ids }));
      showToast({ message: t('Import undone') });
      return refreshLists();
    },
    onError: error =>
      showStorageError(t('The import could not be undone.'), error),
  });
};

/** Imports `document` while the caller is mounted. An unmount cancels the import, unless it is already being saved. */
export const useImportGpx = (document: ExternalDocument) => {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const refreshLists = useRefreshLists();
  const { mutate: undoImport } = useUndoImport();
  const showToast = useToast();
  const [percentage, setPercentage] = useState(0);

  function getTrackName(ordinal: number) {
    const title = parseFileTitle(document.name);
    if (title === null) return t('Track {{number}}', { number: ordinal });
    return ordinal === 1 ? title : `${title} ${ordinal}`;
  }

  const { mutate, data, error } = useMutation({
    mutationKey: ['importGpx'],
    // Concurrent imports would not see each other's duplicates.
    scope: { id: 'importGpx' },
    mutationFn: (signal: AbortSignal) =>
      loadImporter()
        .importGpx(document, {
          documentPicker: services.documentPicker,
          database,
          defaults: {
            importedAt: new Date(services.clock.getTimeMs()).toISOString(),
            createId: services.system.createUuid,
            getWaypointName: number => t('Place {{number}}', { number }),
            getTrackName,
          },
          signal,
          onProgress: fraction => setPercentage(Math.floor(fraction * 100)),
        })
        .catch(failure => {
          if (failure instanceof TaskAbortedError) return null;
          throw failure;
        }),
    onSuccess(report, signal) {
      if (report && signal.aborted) {
        showToast({
          message: describeOutcome(report, t),
          action: { label: t('Undo'), onPress: () => undoImport(report) },
        });
      }
      return refreshLists();
    },
  });

  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate]);

  return { report: data, error, fraction: percentage / 100 };
};

interface ExportRequest extends Partial<GpxSelection> {
  /** Names the file, with the date. */
  title?: string;
}

/** Writes waypoints, tracks or both to a GPX file, and opens the share sheet. */
export const useExportGpx = () => {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const { formatLocalTime } = useTimeFormatter();
  const shareFile = useShareFile();
  const showStorageError = useStorageErrorToast();

  const { mutate } = useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    async mutationFn({
      waypoints = [],
      tracks = [],
      title = 'northmark-places',
    }: ExportRequest) {
      const { clock, files, system } = services;
      const date = formatLocalTime(clock.getTimeMs(), 'isoDate');
      // Another app can still be reading an earlier export of the same name.
      const path: FilePath = `temporary/gpx/${system.createUuid()}/${formatFileTitle(title)}-${date}.gpx`;
      try {
        await writeGpxFile(path, { waypoints, tracks }, { files, database });
      } catch (error) {
        // The partial file may have filled the disk.
        await files.deleteFile(path);
        throw error;
      }
      return path;
    },
    onSuccess: path => shareFile(path, GPX_MIME_TYPE),
    onError: error =>
      showStorageError(t('The GPX file could not be written.'), error),
  });

  return {
    exportGpx: mutate,
    /** True during any component's export. */
    isExporting: useIsMutating({ mutationKey: EXPORT_MUTATION_KEY }) > 0,
  };
};

import { useEffect, useRef, useState } from 'react';

import { useSetting } from '~/hooks/useSettings';
import { useShareFile } from '~/hooks/useShareFile';
import type { ExportPlan } from '~/lib/export/planExport';
import { runWithStallTimeout } from '~/lib/export/stallTimeout';
import { useServices } from '~/services/context';
import type { FilePath } from '~/services/files';
import { MINUTE_MS } from '~/util/time';

const STALL_TIMEOUT_MS = MINUTE_MS;

export type ExportState =
  | { status: 'ready' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; archivePath: FilePath };

// The CSV and XML libraries load on first use.
const loadExporter = (): typeof import('~/lib/export/exportPhotos') =>
  require('~/lib/export/exportPhotos');

/** Runs the export and opens the share sheet. Leaving the scene cancels it. */
export const useExport = (plan: ExportPlan) => {
  const { archive, clock, display, files, system } = useServices();
  const coordFormat = useSetting('coordFormat');
  const shareFile = useShareFile();
  const [state, setState] = useState<ExportState>({ status: 'ready' });
  const controllerRef = useRef<AbortController | null>(null);
  const isRunning = state.status === 'running';

  useEffect(() => () => controllerRef.current?.abort(), []);

  // A locked phone suspends the app, and with it the export.
  useEffect(() => {
    if (isRunning) return display.keepAwake();
  }, [display, isRunning]);

  const shareArchive = (archivePath: FilePath) =>
    shareFile(archivePath, 'application/zip');

  const writeArchive = (signal: AbortSignal, resetTimeout: () => void) =>
    loadExporter().exportPhotos(
      { archive, clock, files, createUuid: system.createUuid },
      plan,
      {
        coordFormat,
        signal,
        onProgress(fraction) {
          resetTimeout();
          if (!signal.aborted) setState({ status: 'running', fraction });
        },
      },
    );

  const runExport = async () => {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current?.abort();
    controllerRef.current = controller;
    setState({ status: 'running', fraction: 0 });

    try {
      const archivePath = await runWithStallTimeout(
        resetTimeout => writeArchive(signal, resetTimeout),
        STALL_TIMEOUT_MS,
        'exportPhotos',
      );
      if (signal.aborted) return;
      setState({ status: 'done', archivePath });
      shareArchive(archivePath);
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error });
    } finally {
      // Stops a stalled export, and drops progress events that arrive after the result.
      controller.abort();
    }
  };

  return {
    state,
    shareArchive,
    startExport: () => void runExport(),
    cancelExport() {
      controllerRef.current?.abort();
      setState({ status: 'ready' });
    },
  };
};

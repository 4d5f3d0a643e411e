import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '~/hooks/useFormatters';
import { useShareFile } from '~/hooks/useShareFile';
import { useStorageErrorToast } from '~/hooks/useStorageErrorToast';
import { awaitWithTimeout } from '~/lib/async/timeout';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import type { Waypoint } from '~/lib/waypoints/types';
import { useServices } from '~/services/context';
import type { FilePath } from '~/services/files';

const WRITE_TIMEOUT_MS = 15_000;

export const useGpxExport = () => {
  const { t } = useTranslation();
  const { clock, files } = useServices();
  const { formatLocalTime } = useTimeFormatter();
  const shareFile = useShareFile();
  const showStorageError = useStorageErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  const exportFile = async (
    waypoints: Waypoint[],
    partNumber: number | null,
  ) => {
    const { buildGpx, GPX_MIME_TYPE } =
      require('~/lib/waypoints/gpx/buildGpx') as typeof import('~/lib/waypoints/gpx/buildGpx');
    const date = formatLocalTime(clock.getTimeMs(), 'isoDate');
    const suffix = partNumber === null ? '' : `-part${partNumber}`;
    const path: FilePath = `temporary/northmark-places-${date}${suffix}.gpx`;

    setIsExporting(true);
    try {
      // Lets the busy state render before the synchronous build.
      await yieldToEventLoop();
      await awaitWithTimeout(
        files.writeFile(path, buildGpx(waypoints)),
        'writeFile',
        WRITE_TIMEOUT_MS / 1000,
      );
    } catch (error) {
      return showStorageError(t('The places could not be exported.'), error);
    } finally {
      setIsExporting(false);
    }

    shareFile(path, GPX_MIME_TYPE);
  };

  return {
    isExporting,
    startExport: (waypoints: Waypoint[], partNumber: number | null) =>
      void exportFile(waypoints, partNumber),
  };
};

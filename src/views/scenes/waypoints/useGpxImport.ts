import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useToast } from '~/hooks/useToast';
import { useWriteWaypoints } from '~/hooks/useWaypoints';
import {
  describeOutcome,
  type CompletedImport,
} from '~/lib/waypoints/gpx/describeImport';
import { useServices } from '~/services/context';

export const useGpxImport = () => {
  const { t } = useTranslation();
  const { clock, documentPicker, system } = useServices();
  const navigation = useAppNavigation();
  const writeWaypoints = useWriteWaypoints();
  const showToast = useToast();
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState<CompletedImport | null>(null);

  // The picker has no timeout, so the busy state starts only when it returns a document.
  const pickDocument = async () => {
    const document = await documentPicker.pickDocument();
    setIsImporting(document !== null);
    return document;
  };

  const importFile = async () => {
    const { importGpx } =
      require('~/lib/waypoints/gpx/importGpx') as typeof import('~/lib/waypoints/gpx/importGpx');

    const newResult = await writeWaypoints(database =>
      importGpx({
        documentPicker: { pickDocument },
        database,
        clock,
        createId: system.createUuid,
        getDefaultName: number => t('Place {{number}}', { number }),
      }),
    );
    setIsImporting(false);
    if (newResult.status === 'cancelled') return;

    setResult(newResult);
    if (!navigation.isFocused()) {
      showToast({ message: describeOutcome(newResult, t) });
    }
  };

  return {
    isImporting,
    result,
    startImport: () => void importFile(),
    dismissResult: () => setResult(null),
  };
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { usePhotoQueueState } from '~/hooks/data/captures';
import { useRuntime } from '~/hooks/useRuntime';
import type { RunningCamera } from '~/services/camera';

import { useCaptureReader, type CaptureSources } from './useCaptureReader';
import { useStampedProjectName } from './useStampedProjectName';

/** Hands each press to the photo queue, which outlives the scene and holds the progress and the failures. */
export const useShutter = (sources: CaptureSources) => {
  const { t } = useTranslation();
  const { photoQueue, services } = useRuntime();
  const beginCapture = useCaptureReader(sources);
  const projectName = useStampedProjectName();
  const [pressCount, setPressCount] = useState(0);
  const { camera } = sources.controls;

  const takePhoto = async ({ capturePhoto }: RunningCamera) => {
    const readData = beginCapture();
    services.haptics.playPulse();
    setPressCount(count => count + 1);

    const isSaved = await photoQueue.takePhoto(projectName, async () => {
      // This value serves a camera that does not report its exposure.
      let data = readData();
      const uri = await capturePhoto(() => {
        data = readData();
      });
      return { uri, data };
    });
    if (isSaved) AccessibilityInfo.announceForAccessibility(t('Photo saved'));
  };

  return {
    /** null while the camera is not running. */
    takePhoto: camera && (() => void takePhoto(camera)),
    pressCount,
    isCapturing: usePhotoQueueState().presses.length > 0,
  };
};

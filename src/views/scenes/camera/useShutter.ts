import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { PHOTOS_QUERY_KEY, usePhotoStore } from '~/hooks/usePhotoStore';
import { createCaptureScheduler } from '~/lib/photos/captureScheduler';
import type { CaptureOptions } from '~/lib/photos/savePhoto';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { isDiskFullError } from '~/lib/storage/diskFull';
import type { RunningCamera } from '~/services/camera';
import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';

import { useCaptureNotice } from './useCaptureNotice';
import { useCaptureReader, type CaptureSources } from './useCaptureReader';
import { useStampedProjectName } from './useStampedProjectName';

interface Capture {
  uri: string;
  options: CaptureOptions;
}

const useCaptureScheduler = () => {
  const [scheduler] = useState(createCaptureScheduler);
  const isForeground = useAppSelector(state => state.system.isForeground);

  useEffect(() => {
    scheduler.setForeground(isForeground);
  }, [scheduler, isForeground]);

  return scheduler;
};

/** Takes a press through the camera to a saved photo, or to a notice that says why there is none. */
export const useShutter = (sources: CaptureSources) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const photoStore = usePhotoStore();
  const queryClient = useQueryClient();
  const scheduler = useCaptureScheduler();
  const beginCapture = useCaptureReader(sources);
  const projectName = useStampedProjectName();
  const { notice, reportLoss, reportLibraryCopy } = useCaptureNotice();
  const [pressCount, setPressCount] = useState(0);
  const [finishedCaptureCount, setFinishedCaptureCount] = useState(0);
  const [unsavedPresses, setUnsavedPresses] = useState<
    { projectName: string | null }[]
  >([]);

  const capturePhoto = async (
    camera: RunningCamera,
  ): Promise<Capture | null> => {
    const readOptions = beginCapture();
    // These options serve a camera that does not report its exposure.
    let options = readOptions();
    try {
      const uri = await scheduler.runCapture(() =>
        camera.capturePhoto(() => {
          options = readOptions();
        }),
      );
      return { uri, options };
    } catch (error) {
      reportLoss(
        isDiskFullError(error)
          ? describeStorageError(error, t)
          : t('The camera did not deliver a picture. Try again.'),
      );
      return null;
    } finally {
      setFinishedCaptureCount(count => count + 1);
    }
  };

  const saveCapture = async ({ uri, options }: Capture) => {
    try {
      const { libraryCopy } = await photoStore.saveCapture(uri, {
        ...options,
        waitUntilIdle: scheduler.waitUntilIdle,
      });
      AccessibilityInfo.announceForAccessibility(t('Photo saved'));
      void libraryCopy.then(reportLibraryCopy);
    } catch (error) {
      reportLoss(describeStorageError(error, t));
    }
    // A failed save can have used up a project number.
    await queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });
  };

  const takePhoto = async (camera: RunningCamera) => {
    const press = { projectName };
    haptics.playPulse();
    setPressCount(count => count + 1);
    setUnsavedPresses(presses => [...presses, press]);

    const capture = await capturePhoto(camera);
    if (capture) await saveCapture(capture);
    setUnsavedPresses(presses => presses.filter(other => other !== press));
  };

  const { camera } = sources.controls;

  return {
    /** null while the camera is not running. */
    takePhoto: camera && (() => void takePhoto(camera)),
    pressCount,
    isCapturing: finishedCaptureCount < pressCount,
    /** One entry per photo that is still on its way. */
    unsavedProjectNames: unsavedPresses.map(press => press.projectName),
    notice,
  };
};

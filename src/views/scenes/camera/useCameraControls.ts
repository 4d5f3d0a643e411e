import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/hooks/useToast';
import { logError } from '~/lib/diagnostics/logError';
import { MIN_ZOOM, splitZoom } from '~/lib/photos/zoom';

import type { CameraSession } from './useCameraSession';

const RANGE_BEFORE_START = { baseZoom: 1, maxZoom: 1 };

/** Sends `value` to the camera whenever either changes. The rejection of a superseded call is no failure. */
const useCameraSetting = <Value>(
  setValue: ((value: Value) => Promise<void>) | undefined,
  value: Value,
  onFailure: () => void,
) => {
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    let isLatest = true;
    setValue?.(value).catch(error => {
      if (!isLatest) return;
      logError('changeCameraSetting', error);
      reportFailure();
    });
    return () => {
      isLatest = false;
    };
  }, [setValue, value]);
};

export const useCameraControls = ({ camera, reportFailure }: CameraSession) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [nightMode, setNightMode] = useState(false);
  const [isFlashlightOn, setIsFlashlightOn] = useState(false);
  const { deviceZoom, cropFactor } = splitZoom(
    zoom,
    camera?.zoomRange ?? RANGE_BEFORE_START,
  );

  // The flashlight goes off with the camera, and must not come on by itself when the camera returns.
  if (camera === null && isFlashlightOn) setIsFlashlightOn(false);

  // Photos would record a zoom that they do not have, so this failure stops the camera.
  useCameraSetting(camera?.setZoom, deviceZoom, reportFailure);

  useCameraSetting(camera?.setExposureRaised, nightMode, () => {
    if (!nightMode) return;
    setNightMode(false);
    showToast({ message: t('Night mode is not available right now.') });
  });

  useCameraSetting(camera?.setFlashlight, isFlashlightOn, () => {
    if (!isFlashlightOn) return;
    setIsFlashlightOn(false);
    showToast({ message: t('The flashlight is not available right now.') });
  });

  return {
    camera,
    zoom,
    cropFactor,
    nightMode,
    isFlashlightOn,
    setZoom,
    setNightMode,
    setIsFlashlightOn,
  };
};

export type CameraControls = ReturnType<typeof useCameraControls>;

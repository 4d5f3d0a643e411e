import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useToast } from '~/hooks/useToast';
import { logError } from '~/lib/diagnostics/logError';
import { useServices } from '~/services/context';
import type { PermissionStatus } from '~/services/types';

/** Reads the permission whenever the scene becomes active, because it can change in the system settings. */
export const useCameraPermission = () => {
  const { t } = useTranslation();
  const { camera, system } = useServices();
  const isActive = useIsSceneActive();
  const showToast = useToast();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  // An unreadable status counts as denied, whose screen offers a prompt and so another attempt.
  const refreshStatus = useCallback(
    () =>
      camera.getPermission().then(setStatus, error => {
        logError('getCameraPermission', error);
        setStatus('denied');
      }),
    [camera],
  );

  useEffect(() => {
    if (isActive) void refreshStatus();
  }, [isActive, refreshStatus]);

  const grantAccess = () => {
    const request =
      status === 'blocked'
        ? system.openAppSettings()
        : camera.requestPermission();
    request.then(refreshStatus, error => {
      logError('requestCameraPermission', error);
      showToast({
        message: t(
          'Open the phone’s settings and allow the camera for Northmark.',
        ),
      });
    });
  };

  return { status, grantAccess };
};

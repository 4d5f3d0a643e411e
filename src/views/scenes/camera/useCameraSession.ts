import { useCallback, useEffect, useState } from 'react';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import type { CameraState } from '~/services/camera';

const START_TIMEOUT_MS = 15_000;
const STARTING: CameraState = { status: 'starting' };

/** The state that the camera's preview reports. */
export const useCameraSession = () => {
  const isActive = useIsSceneActive();
  const [state, setState] = useState<CameraState>(STARTING);
  const { status } = state;
  const restartSession = useCallback(() => setState(STARTING), []);
  const reportFailure = useCallback(() => setState({ status: 'failed' }), []);

  // A session that fails also reports that it stopped, which must not hide the failure.
  const reportState = useCallback(
    (next: CameraState) =>
      setState(current => (current.status === 'failed' ? current : next)),
    [],
  );

  /** Called when the preview unmounts. The state that unmounted it stays on screen. */
  const reportUnmount = useCallback(
    () =>
      setState(current =>
        current.status === 'running' || current.status === 'interrupted'
          ? STARTING
          : current,
      ),
    [],
  );

  useEffect(() => {
    if (!isActive || status !== 'starting') return;
    const timer = setTimeout(reportFailure, START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, status, reportFailure]);

  // Returning to the scene tries an unavailable camera again.
  if (!isActive && (status === 'failed' || status === 'missing'))
    restartSession();

  return {
    status,
    camera: state.status === 'running' ? state.camera : null,
    reportState,
    reportFailure,
    reportUnmount,
    restartSession,
  };
};

export type CameraSession = ReturnType<typeof useCameraSession>;

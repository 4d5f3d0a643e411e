import { useEffect, useSyncExternalStore } from 'react';

import { DiskFullError } from '~/lib/storage/diskFull';
import {
  FRAME_ASPECT_RATIO,
  type CameraPreviewProps,
  type CameraService,
  type CameraState,
  type RunningCamera,
} from '~/services/camera';
import type { ImagingService } from '~/services/imaging';
import {
  answerPermissionPrompt,
  getPermissionStatus,
} from '~dev/simulator/permissions';
import { getAttitude, getFieldVectors } from '~dev/simulator/physics';
import type { Simulator, SimulatorState } from '~dev/simulator/state';

import type { SimulatedFiles } from '../files';
import { renderSceneJpeg } from './renderSceneJpeg';
import type { CameraSettings } from './scene';
import { SceneView } from './SceneView';

const SHUTTER_LAG_MS = 50;

const INITIAL_SETTINGS: CameraSettings = {
  deviceZoom: 1,
  isExposureRaised: false,
  isFlashlightOn: false,
};

interface Dependencies {
  simulator: Simulator;
  files: SimulatedFiles;
  imaging: ImagingService;
}

interface SimulatedCamera extends CameraService {
  /** The long edge of a capture. It is small by default, which keeps tests fast. */
  longEdgePx: number;
  /** When set, a preview that mounts reports this status and does not run. */
  forcedStatus: Exclude<CameraState['status'], 'running'> | null;
  /** The controls that the preview hands to the app. Tests replace a method to make it fail. */
  controls: Omit<RunningCamera, 'zoomRange'>;
  /** null while the camera is off. */
  getSettings(): CameraSettings | null;
}

/** The phone counts as held in landscape while gravity lies mostly along its x axis. */
function getRotationDeg(state: SimulatorState): number {
  const noField = { horizontalUt: 0, downUt: 0 };
  const [x, y, z] = getFieldVectors(
    getAttitude(state),
    noField,
    0,
  ).accelerationMps2;
  return Math.abs(x) > Math.hypot(y, z) ? 90 * Math.sign(x) : 0;
}

function getCaptureSize(longEdgePx: number, rotationDeg: number) {
  const shortEdgePx = longEdgePx * FRAME_ASPECT_RATIO;
  return rotationDeg === 0
    ? { width: shortEdgePx, height: longEdgePx }
    : { width: longEdgePx, height: shortEdgePx };
}

export function createSimulatedCamera({
  simulator,
  files,
  // The camera keeps working when a test replaces the app's `runOperation`.
  imaging: { runOperation },
}: Dependencies): SimulatedCamera {
  const listeners = new Set<() => void>();
  let settings: CameraSettings | null = null;

  function publishSettings(nextSettings: CameraSettings | null) {
    settings = nextSettings;
    listeners.forEach(listener => listener());
  }

  function watchSettings(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function requireSettings(): CameraSettings {
    if (settings === null) throw new Error('the camera is not running');
    return settings;
  }

  const changeSettings = async (changes: Partial<CameraSettings>) =>
    publishSettings({ ...requireSettings(), ...changes });

  const controls: SimulatedCamera['controls'] = {
    focalLengthMm: 26,
    hasFlashlight: true,

    async setZoom(deviceZoom) {
      const { cameraMaxZoom } = simulator.getState();
      if (deviceZoom < 1 || deviceZoom > cameraMaxZoom) {
        throw new RangeError(
          `deviceZoom must be between 1 and ${cameraMaxZoom}, received ${deviceZoom}`,
        );
      }
      await changeSettings({ deviceZoom });
    },

    setExposureRaised: isExposureRaised => changeSettings({ isExposureRaised }),

    setFlashlight: isFlashlightOn => changeSettings({ isFlashlightOn }),

    async capturePhoto(onExposure) {
      await new Promise(resolve => setTimeout(resolve, SHUTTER_LAG_MS));
      const exposedSettings = requireSettings();
      const state = simulator.getState();
      onExposure();
      if (state.isDiskFull) throw new DiskFullError('the capture');

      const size = getCaptureSize(service.longEdgePx, getRotationDeg(state));
      return files.addExternalFile(
        await runOperation(renderSceneJpeg, {
          ...size,
          settings: exposedSettings,
        }),
      );
    },
  };

  const useSimulatorValue = <Value,>(
    selectValue: (state: SimulatorState) => Value,
  ) =>
    useSyncExternalStore(simulator.subscribe, () =>
      selectValue(simulator.getState()),
    );

  const Preview = ({ onStateChange, onRotationChange }: CameraPreviewProps) => {
    const hasCamera = useSimulatorValue(state => state.hasCamera);
    const maxZoom = useSimulatorValue(state => state.cameraMaxZoom);
    const rotationDeg = useSimulatorValue(getRotationDeg);
    const shownSettings = useSyncExternalStore(watchSettings, () => settings);

    useEffect(() => {
      const status = hasCamera ? service.forcedStatus : 'missing';
      if (status !== null) return onStateChange({ status });

      publishSettings(INITIAL_SETTINGS);
      const zoomRange = { baseZoom: 1, maxZoom: Math.max(1, maxZoom) };
      onStateChange({ status: 'running', camera: { ...controls, zoomRange } });
      return () => publishSettings(null);
    }, [hasCamera, maxZoom, onStateChange]);

    useEffect(() => {
      onRotationChange(rotationDeg);
    }, [rotationDeg, onRotationChange]);

    return (
      shownSettings && (
        <SceneView settings={shownSettings} rotationDeg={rotationDeg} />
      )
    );
  };

  const service: SimulatedCamera = {
    longEdgePx: 1280,
    forcedStatus: null,
    controls,
    getSettings: () => settings,
    getPermission: async () =>
      getPermissionStatus(simulator, 'cameraPermission'),
    requestPermission: async () =>
      answerPermissionPrompt(simulator, 'cameraPermission'),
    Preview,
  };
  return service;
}

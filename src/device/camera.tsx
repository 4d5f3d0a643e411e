import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type {
  CameraController,
  CameraDevice,
  CameraPhotoOutput,
  CameraRef,
  Constraint,
  DeviceFilter,
} from 'react-native-vision-camera';

import { logError } from '~/lib/diagnostics/logError';
import type {
  CameraPreviewProps,
  CameraService,
  RunningCamera,
} from '~/services/camera';

const RAISED_EXPOSURE_EV = 2;

// Android reports 'not-determined' for as long as it allows another prompt.
const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
} as const;

// The default iOS camera is the wide lens alone. Android's default already switches between lenses.
const DEVICE_FILTER = Platform.select<DeviceFilter>({
  ios: { physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'] },
});

// Android names the two landscape orientations the other way round, which mirrors the reported angle.
const ROTATION_SIGN = Platform.OS === 'android' ? -1 : 1;

// iOS would capture in Display P3. Skia's surface has no colour space, so those values would be saved as sRGB.
const COLOR_CONSTRAINTS = Platform.select<Constraint[]>({
  ios: [
    {
      videoDynamicRange: {
        bitDepth: 'sdr-8-bit',
        colorSpace: 'srgb',
        colorRange: 'full',
      },
    },
  ],
  default: [],
});

// Importing the package starts the native camera provider.
const loadVisionCamera = (): typeof import('react-native-vision-camera') =>
  require('react-native-vision-camera');

async function findRearCamera(): Promise<CameraDevice | undefined> {
  const { VisionCamera, getCameraDevice } = loadVisionCamera();
  const factory = await VisionCamera.createDeviceFactory();
  return getCameraDevice(factory, 'back', DEVICE_FILTER);
}

/** On an iOS camera with an ultra-wide lens, zoom 1 is that lens. Android lists no switch factors. */
function getBaseZoom(device: CameraDevice): number {
  const [firstSwitchFactor] = device.zoomLensSwitchFactors;
  return firstSwitchFactor !== undefined &&
    device.physicalDevices.some(lens => lens.type === 'ultra-wide-angle')
    ? firstSwitchFactor
    : 1;
}

/**
 * iOS reports the 35 mm equivalent from version 26, for a single lens. Android reports the physical length, which
 * gives no field of view without the sensor's size.
 */
function getFocalLengthMm(device: CameraDevice): number | null {
  if (Platform.OS !== 'ios') return null;

  const mainLens =
    device.physicalDevices.find(lens => lens.type === 'wide-angle') ?? device;
  return mainLens.focalLength || null;
}

/** Android takes an index whose step the library does not expose; its range typically ends at +2 EV. */
function getRaisedExposure({ maxExposureBias }: CameraDevice): number {
  return Platform.OS === 'android'
    ? maxExposureBias
    : Math.min(RAISED_EXPOSURE_EV, maxExposureBias);
}

// The view's zoom, exposure and torch props are applied before the session starts, which Android rejects, and their
// rejections cannot be told from a failed session. The controller has neither problem.
function createRunningCamera(
  device: CameraDevice,
  controller: CameraController,
  photoOutput: CameraPhotoOutput,
): RunningCamera {
  const baseZoom = getBaseZoom(device);

  return {
    // On iOS the maximum depends on the format, which is known only once the session is configured.
    zoomRange: { baseZoom, maxZoom: Math.max(baseZoom, controller.maxZoom) },
    focalLengthMm: getFocalLengthMm(device),
    hasFlashlight: device.hasTorch,

    setZoom: deviceZoom => controller.setZoom(deviceZoom),

    async setExposureRaised(isRaised) {
      if (!device.supportsExposureBias) return;
      await controller.setExposureBias(
        isRaised ? getRaisedExposure(device) : 0,
      );
    },

    async setFlashlight(isOn) {
      if (device.hasTorch) await controller.setTorchMode(isOn ? 'on' : 'off');
    },

    async capturePhoto(onExposure) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        { onWillCapturePhoto: onExposure },
      );
      return `file://${filePath}`;
    },
  };
}

const CameraSession = ({
  device,
  onStateChange,
  onRotationChange,
}: CameraPreviewProps & { device: CameraDevice }) => {
  const { Camera, CommonResolutions, usePhotoOutput } = loadVisionCamera();
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.95,
  });

  const reportRunning = () => {
    const controller = cameraRef.current?.controller;
    if (!controller) return;
    const camera = createRunningCamera(device, controller, photoOutput);
    onStateChange({ status: 'running', camera });
  };
  const reportInterruption = () => onStateChange({ status: 'interrupted' });

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={[photoOutput]}
      // The preview must show the photo's frame: its own resolution can be 16:9, and stabilisation crops it.
      constraints={[
        { resolutionBias: photoOutput },
        { previewStabilizationMode: 'off' },
        ...COLOR_CONSTRAINTS,
      ]}
      // The interface stays in portrait, so the photo's orientation must come from the accelerometer.
      orientationSource="device"
      // Android's default surface can be neither scaled, clipped nor tinted.
      implementationMode="compatible"
      resizeMode="cover"
      onStarted={reportRunning}
      onStopped={reportInterruption}
      onInterruptionStarted={reportInterruption}
      // Android reports the end of an interruption before the camera has reopened, and then calls onStarted.
      onInterruptionEnded={Platform.OS === 'ios' ? reportRunning : undefined}
      onError={error => {
        logError('cameraSession', error);
        onStateChange({ status: 'failed' });
      }}
      onUIRotationChanged={angleDeg =>
        onRotationChange(ROTATION_SIGN * angleDeg)
      }
    />
  );
};

const CameraPreview = (props: CameraPreviewProps) => {
  const { onStateChange } = props;
  const [device, setDevice] = useState<CameraDevice>();

  useEffect(() => {
    findRearCamera().then(
      rearCamera =>
        rearCamera
          ? setDevice(rearCamera)
          : onStateChange({ status: 'missing' }),
      error => {
        logError('findRearCamera', error);
        onStateChange({ status: 'failed' });
      },
    );
  }, [onStateChange]);

  return device ? <CameraSession device={device} {...props} /> : null;
};

export const cameraService: CameraService = {
  getPermission: async () =>
    PERMISSION_STATUSES[loadVisionCamera().VisionCamera.cameraPermissionStatus],

  async requestPermission() {
    await loadVisionCamera().VisionCamera.requestCameraPermission();
  },

  Preview: CameraPreview,
};

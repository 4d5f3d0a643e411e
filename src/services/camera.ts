import type { ComponentType } from 'react';

import type { DeviceZoomRange } from '~/lib/photos/zoom';

import type { PermissionStatus } from './types';

/** Width over height of the preview, and of a photo taken in portrait. */
export const FRAME_ASPECT_RATIO = 3 / 4;

/** Valid until the preview reports another state or unmounts. A setter can reject when a later call supersedes it. */
export interface RunningCamera {
  zoomRange: DeviceZoomRange;
  /** The 35 mm equivalent at 1x, or null if the camera does not report it. */
  focalLengthMm: number | null;
  hasFlashlight: boolean;
  setZoom(deviceZoom: number): Promise<void>;
  setExposureRaised(isRaised: boolean): Promise<void>;
  setFlashlight(isOn: boolean): Promise<void>;
  /** Calls `onExposure` when the sensor takes the frame. Resolves to the URI of a JPEG that the caller owns. */
  capturePhoto(onExposure: () => void): Promise<string>;
}

export type CameraState =
  | { status: 'running'; camera: RunningCamera }
  | { status: 'starting' | 'interrupted' | 'missing' | 'failed' };

/** Both callbacks must keep their identity between renders. */
export interface CameraPreviewProps {
  onStateChange: (state: CameraState) => void;
  /** Reports the clockwise angle that makes a view upright as the phone is held: 0, ±90 or ±180. */
  onRotationChange: (rotationDeg: number) => void;
}

export interface CameraService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Fills its parent, and runs the rear camera while it is mounted. Needs the permission. */
  Preview: ComponentType<CameraPreviewProps>;
}

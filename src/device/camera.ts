import type { CameraService } from '~/services/camera';

export const cameraService: CameraService = {};

import type { CameraService } from '~/services/camera';

export function createSimulatedCamera(_dependencies: object): CameraService {
  return {};
}

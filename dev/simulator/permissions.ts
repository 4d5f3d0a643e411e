import type { PermissionStatus } from '~/services/types';

import type { Simulator } from './state';

type PermissionField =
  'locationPermission' | 'cameraPermission' | 'mediaLibraryPermission';

export function getPermissionStatus(
  simulator: Simulator,
  field: PermissionField,
): PermissionStatus {
  const permission = simulator.getState()[field];
  return permission === 'prompt' ? 'undetermined' : permission;
}

export function answerPermissionPrompt(
  simulator: Simulator,
  field: PermissionField,
): void {
  if (simulator.getState()[field] === 'prompt') {
    simulator.setState({ [field]: 'granted' });
  }
}

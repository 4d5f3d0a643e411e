import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '~/services/types';

export function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './PermissionStatus';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

import type { TFunction } from 'i18next';

import { TimeoutError } from '~/lib/async/timeout';

import { isDiskFullError } from './diskFull';

/** One sentence for the user on why a file or database operation failed. */
export function describeStorageError(error: unknown, t: TFunction): string {
  if (isDiskFullError(error)) return t('The phone’s storage is full.');
  return error instanceof TimeoutError
    ? t('The phone’s storage is not responding.')
    : t('The phone’s storage reported an error.');
}

import type { TFunction } from 'i18next';

import { translateErrorCode } from '../i18n';
import { isRequestError } from './requestError';

/** Returns the message for a failed read. */
export function describeReadError(t: TFunction, error: unknown): string {
  if (!isRequestError(error)) {
    return t('errors.unknown_error');
  }

  switch (error.kind) {
    case 'api':
      return translateErrorCode(t, error.code);
    case 'network':
      return t('errors.network_error');
    case 'timeout':
      return t('failures.timeout');
    case 'foreign_response':
      return t('failures.foreignResponse');
  }
}

/** Returns the message for a failed form submission or action. */
export function describeActionError(t: TFunction, error: unknown): string {
  const isOffline = isRequestError(error) && error.kind === 'network';

  return isOffline ? t('failures.needsInternet') : describeReadError(t, error);
}

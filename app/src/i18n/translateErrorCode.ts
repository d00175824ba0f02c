import type { TFunction } from 'i18next';

/** Returns the message for an API error `code`, or a general message when the code is unknown. */
export function translateErrorCode(t: TFunction, code: string): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown_error') });
}

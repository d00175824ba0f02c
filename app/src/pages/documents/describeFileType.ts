import type { TFunction } from 'i18next';

import type { IconName } from '../../theme';

export function describeFileType(
  t: TFunction,
  mimeType: string,
): { icon: IconName; label: string } {
  return mimeType === 'image/jpeg'
    ? { icon: 'gallery', label: t('documents.photo') }
    : { icon: 'document', label: t('documents.pdf') };
}

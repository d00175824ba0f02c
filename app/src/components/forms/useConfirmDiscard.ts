import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/ConfirmProvider';

/** Returns a function that resolves to whether the user agrees to lose a form's unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      isDestructive: true,
    });
}

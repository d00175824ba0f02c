import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components';

/** Returns a function that asks the last question. `unsentCount` is the number of pending queue items. */
export function useConfirmDeletion(): (unsentCount?: number) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return (unsentCount = 0) =>
    confirm({
      icon: 'delete',
      title: t('accountDeletion.confirmTitle'),
      message:
        unsentCount > 0
          ? t('accountDeletion.unsent', { count: unsentCount })
          : t('accountDeletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}

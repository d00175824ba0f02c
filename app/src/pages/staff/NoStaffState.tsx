import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAppNavigation } from '../../navigation';

/** Without `outletId`, the new person is added to the selected outlet. */
export function NoStaffState({ outletId }: { outletId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="staff"
      title={t('staff.list.emptyTitle')}
      message={t('staff.list.emptyMessage')}
      action={{
        label: t('staff.form.add'),
        icon: 'userAdd',
        onPress: () => navigation.navigate('AddStaff', { outletId }),
      }}
      secondaryAction={{
        label: t('staffImport.open'),
        icon: 'upload',
        onPress: () => navigation.navigate('ImportStaff', { outletId }),
      }}
    />
  );
}

import type { StaffFilter } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { NoStaffState } from '../NoStaffState';

export function StaffEmptyState({ filter }: { filter: StaffFilter }): ReactElement {
  const { t } = useTranslation();

  if (filter.search) {
    return (
      <EmptyState
        icon="search"
        title={t('staff.list.noMatchTitle')}
        message={t('staff.list.noMatchMessage')}
      />
    );
  }
  if (filter.employment === 'former') {
    return (
      <EmptyState
        icon="userCheck"
        title={t('staff.list.noFormerTitle')}
        message={t('staff.list.noFormerMessage')}
      />
    );
  }
  return <NoStaffState outletId={filter.outletId} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

export function NoLeaveState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState icon="calendar" title={t('leave.noHistory')} message={t('leave.noHistoryHint')} />
  );
}

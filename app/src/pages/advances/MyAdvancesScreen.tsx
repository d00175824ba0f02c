import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useGetAdvanceLedgerQuery } from '../../services/advancesApi';
import { AdvanceLedger } from './AdvanceLedger';

export function MyAdvancesScreen(): ReactElement {
  const { t } = useTranslation();
  const { staffId } = useMembership();
  const { refetch } = useGetAdvanceLedgerQuery(staffId);

  return (
    <Screen title={t('advances.myTitle')} onRefresh={refetch}>
      <AdvanceLedger staffId={staffId} />
    </Screen>
  );
}

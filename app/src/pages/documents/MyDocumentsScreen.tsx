import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useListDocumentsQuery } from '../../services/documentsApi';
import { DocumentList } from './DocumentList';

export function MyDocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { staffId, staffName } = useMembership();
  const { refetch } = useListDocumentsQuery(staffId);

  return (
    <Screen title={t('documents.myTitle')} onRefresh={refetch}>
      <DocumentList staffId={staffId} staffName={staffName} />
    </Screen>
  );
}

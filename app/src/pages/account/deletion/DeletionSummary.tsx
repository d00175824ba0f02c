import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';

/** An owner must not read the second list as a promise about their own business's records. */
export function DeletionSummary({ isOwner = false }: { isOwner?: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <GroupedList title={t('accountDeletion.deleted')}>
        <Row
          icon="userRemove"
          tone="error"
          title={t('accountDeletion.account')}
          detail={t('accountDeletion.accountDetail')}
        />
      </GroupedList>
      <GroupedList title={t(isOwner ? 'accountDeletion.keptByOthers' : 'accountDeletion.kept')}>
        <Row
          icon="calendarCheck"
          tone="info"
          title={t('accountDeletion.wages')}
          detail={t('accountDeletion.wagesDetail')}
        />
        <Row
          icon="document"
          tone="info"
          title={t('accountDeletion.staffRecord')}
          detail={t('accountDeletion.staffRecordDetail')}
        />
      </GroupedList>
    </>
  );
}

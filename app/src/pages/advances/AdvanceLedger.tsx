import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, EmptyState } from '../../components';
import { QueryContent } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useGetAdvanceLedgerQuery } from '../../services/advancesApi';
import { AmountCard } from '../payroll/AmountCard';
import { AdvanceCard } from './AdvanceCard';
import { AdvanceSheet } from './AdvanceSheet';

/** One person's advances. A supervisor can change them; the person only reads them. */
export function AdvanceLedger({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);
  const query = useGetAdvanceLedgerQuery(staffId);
  const canEdit = useMembership().staffId !== staffId;

  const recordAction: ButtonProps | undefined = canEdit
    ? { label: t('advances.record'), icon: 'add', onPress: () => setIsRecording(true) }
    : undefined;

  return (
    <>
      <QueryContent query={query}>
        {({ advances, balancePaise }) =>
          advances.length === 0 ? (
            <EmptyState
              icon="advance"
              title={t('advances.empty.title')}
              message={t('advances.empty.message')}
              action={recordAction}
            />
          ) : (
            <>
              <AmountCard label={t('advances.balance')} amountPaise={balancePaise}>
                {recordAction && <Button {...recordAction} />}
              </AmountCard>
              {advances.map((advance) => (
                <AdvanceCard key={advance.id} advance={advance} canEdit={canEdit} />
              ))}
            </>
          )
        }
      </QueryContent>
      {isRecording && <AdvanceSheet staffId={staffId} onClose={() => setIsRecording(false)} />}
    </>
  );
}

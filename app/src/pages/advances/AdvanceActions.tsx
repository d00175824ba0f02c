import type { Advance } from '@dinbahi/domain/advances';
import { formatRupees } from '@dinbahi/domain/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useVoidAdvanceMutation } from '../../services/advancesApi';
import { RepaymentSheet } from './RepaymentSheet';

export function AdvanceActions({ advance }: { advance: Advance }): ReactElement {
  const { t } = useTranslation();
  const runIfConfirmed = useConfirmedAction();
  const [isRepaying, setIsRepaying] = useState(false);
  const [voidAdvance] = useVoidAdvanceMutation();

  async function voidIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      title: t('advances.void.title', { amount: formatRupees(advance.amountPaise) }),
      message: t('advances.void.message'),
      confirmLabel: t('advances.void.confirm'),
      cancelLabel: t('advances.void.keep'),
      isDestructive: true,
      action: () => voidAdvance(advance.id).unwrap(),
    });
  }

  return (
    <>
      <Columns>
        {advance.entries.length === 0 && (
          <Button
            label={t('advances.void.action')}
            variant="neutral"
            isCompact
            onPress={voidIfConfirmed}
          />
        )}
        <Button
          label={t('advances.repay.action')}
          variant="tonal"
          isCompact
          onPress={() => setIsRepaying(true)}
        />
      </Columns>
      {isRepaying && <RepaymentSheet advance={advance} onClose={() => setIsRepaying(false)} />}
    </>
  );
}

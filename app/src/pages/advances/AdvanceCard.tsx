import type { Advance } from '@dinbahi/domain/advances';
import { formatRupees } from '@dinbahi/domain/money';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  GroupedList,
  ProgressLine,
  Row,
  type StatusChipProps,
} from '../../components';
import { formatDateWithYear, joinParts } from '../../i18n';
import { AdvanceActions } from './AdvanceActions';
import { AdvanceEntryRow } from './AdvanceEntryRow';

interface AdvanceCardProps {
  advance: Advance;
  canEdit: boolean;
}

export function AdvanceCard({ advance, canEdit }: AdvanceCardProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = advance.balancePaise > 0;

  return (
    <GroupedList>
      <Row
        icon="advance"
        tone={isOpen ? 'primary' : 'neutral'}
        title={t('advances.given')}
        detail={joinParts([formatDateWithYear(t, advance.date), advance.note])}
        chip={isOpen ? undefined : getClosedChip(t, advance)}
        value={formatRupees(advance.amountPaise)}
      />
      {advance.entries.map((entry) => (
        <AdvanceEntryRow key={entry.id} advanceId={advance.id} entry={entry} canEdit={canEdit} />
      ))}
      {isOpen && (
        <Card>
          <ProgressLine
            label={t('advances.left')}
            value={formatRupees(advance.balancePaise)}
            completed={advance.amountPaise - advance.balancePaise}
            total={advance.amountPaise}
          />
          <AppText variant="detail" tone="neutral">
            {t('advances.perMonth', { amount: formatRupees(advance.recoverPerMonthPaise) })}
          </AppText>
          {canEdit && <AdvanceActions advance={advance} />}
        </Card>
      )}
    </GroupedList>
  );
}

function getClosedChip(t: TFunction, { isVoided }: Advance): StatusChipProps {
  return isVoided
    ? { label: t('advances.voided'), tone: 'neutral' }
    : { label: t('advances.settled'), tone: 'success' };
}

import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, FigureCard } from '../../components';
import { getQueryData } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { useGetEarningsQuery } from '../../services/payrollApi';

export function EarningsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const earnings = getQueryData(useGetEarningsQuery(useMembership().staffId));

  return (
    <FigureCard
      label={t('payroll.earnings.title')}
      value={earnings && formatRupees(earnings.earnedPaise)}
      onPress={() => navigation.navigate('Earnings')}
    >
      <IconTile icon="wallet" tone="success" size={64} isRound />
    </FigureCard>
  );
}

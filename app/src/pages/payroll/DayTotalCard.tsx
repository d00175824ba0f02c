import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ValueLine } from '../../components';
import { formatSignedRupees } from './describePayroll';

interface DayTotalCardProps {
  /** The sum of the days above, each of which is rounded to the paisa. */
  listedPaise: number;
  totalPaise: number;
  remainderLabel: string;
}

/** Ends a list of days so that the amounts on screen add up to `totalPaise`. */
export function DayTotalCard({
  listedPaise,
  totalPaise,
  remainderLabel,
}: DayTotalCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      {listedPaise !== totalPaise && (
        <ValueLine label={remainderLabel} value={formatSignedRupees(totalPaise - listedPaise)} />
      )}
      <ValueLine label={t('payroll.days.total')} value={formatRupees(totalPaise)} isTotal />
    </Card>
  );
}

import {
  getFinaliseRefusal,
  isMonthOpen,
  type PayrollMonths,
  type PayrollRunSummary,
} from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { formatMonth, translateErrorCode } from '../../i18n';
import { FinalRunSummary } from '../payslips/FinalRunSummary';
import { AmountCard } from './AmountCard';
import { describeRunTotal } from './describePayroll';
import { FinaliseSheet } from './FinaliseSheet';

interface RunTotalCardProps {
  run: PayrollRunSummary;
  months: PayrollMonths;
  onSelectMonth: (month: Month) => void;
}

export function RunTotalCard(props: RunTotalCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { run, months } = props;

  // After the first final run, even a month with no staff is finalised to reach the next one.
  if (run.payslips.length === 0 && months.latestFinalMonth === null) {
    return null;
  }

  // After Finalise, `months` is read again sooner than `run`.
  if (run.status === 'final' || run.month === months.latestFinalMonth) {
    return <FinalRunSummary run={run} />;
  }

  return (
    <AmountCard label={describeRunTotal(t, run)} amountPaise={run.totalNetPaise}>
      <FinaliseAction {...props} />
    </AmountCard>
  );
}

function FinaliseAction({ run, months, onSelectMonth }: RunTotalCardProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const refusal = getFinaliseRefusal(run.month, months);

  function openConfirmation(): void {
    // Finalise moves the due month on. Selecting this one keeps it on screen.
    onSelectMonth(run.month);
    setIsConfirming(true);
  }

  if (refusal === 'payroll_period_not_started') {
    return <Banner message={translateErrorCode(t, refusal)} />;
  }
  if (!isMonthOpen(months, run.month)) {
    return <Banner message={t('payroll.beforeFirstRun')} />;
  }
  if (refusal) {
    return (
      <Banner
        tone="warning"
        message={t('payroll.finaliseFirst', { month: formatMonth(t, months.dueMonth) })}
        onPress={() => onSelectMonth(months.dueMonth)}
      />
    );
  }

  return (
    <>
      <Button label={t('payroll.finalise.action')} icon="check" onPress={openConfirmation} />
      {isConfirming && (
        <FinaliseSheet
          run={run}
          isFirstRun={months.latestFinalMonth === null}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

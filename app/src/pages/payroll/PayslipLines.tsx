import { formatRupees } from '@dinbahi/domain/money';
import type { PayslipCalculation } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueLine } from '../../components';
import { describeAdjustment, formatSignedRupees } from './describePayroll';
import { WageLineList } from './WageLineList';

/** Every line of a payslip. The amounts shown add up to its net. */
export function PayslipLines({ payslip }: { payslip: PayslipCalculation }): ReactElement {
  const { t } = useTranslation();
  const { breakdown, advanceDeductionPaise } = payslip;
  const { carriedForwardPaise, advanceBalancePaise } = breakdown;

  return (
    <>
      <WageLineList lines={payslip} totals={breakdown} rates={breakdown.rates} />
      {breakdown.adjustments.map((adjustment, index) => (
        <ValueLine
          key={index}
          label={describeAdjustment(t, adjustment)}
          value={formatSignedRupees(adjustment.amountPaise)}
        />
      ))}
      {carriedForwardPaise > 0 && (
        <ValueLine
          label={t('payroll.lines.carriedToNextMonth')}
          value={formatSignedRupees(carriedForwardPaise)}
        />
      )}
      {advanceDeductionPaise + advanceBalancePaise > 0 && (
        <ValueLine
          label={t('payroll.lines.advance', { balance: formatRupees(advanceBalancePaise) })}
          value={formatRupees(-advanceDeductionPaise)}
        />
      )}
    </>
  );
}

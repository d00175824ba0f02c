import { formatRupees } from '@dinbahi/domain/money';
import type { PayslipDetail, PayslipSummary } from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Columns, Row, type StatusChipProps } from '../../components';
import { QueryContent } from '../../components/query';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { useAppNavigation } from '../../navigation';
import { type PayslipKey, useGetPayslipDetailQuery } from '../../services/payrollApi';
import { spacing } from '../../theme';
import { DeductionCapNotice } from './DeductionCapNotice';
import { describePayBasis } from './describePayroll';
import { PayslipLines } from './PayslipLines';

interface PayrollRowProps {
  payslip: PayslipSummary;
  month: Month;
}

export const PayrollRow = memo(function PayrollRow({
  payslip,
  month,
}: PayrollRowProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Row
        avatarName={payslip.staffName}
        title={payslip.staffName}
        detail={describePayBasis(t, payslip)}
        chip={getChip(t, payslip)}
        value={formatRupees(payslip.netPaise)}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <RowBreakdown staffId={payslip.staffId} month={month} />}
    </>
  );
});

function RowBreakdown({ staffId, month }: PayslipKey): ReactElement {
  const query = useVisibleQuery(useGetPayslipDetailQuery, { staffId, month });

  return (
    <View style={styles.breakdown}>
      <QueryContent query={query}>
        {(payslip) => (
          <>
            <PayslipLines payslip={payslip} />
            <DeductionCapNotice payslip={payslip} />
            <RowActions payslip={payslip} />
          </>
        )}
      </QueryContent>
    </View>
  );
}

function RowActions({ payslip }: { payslip: PayslipDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: payslipId, staffId, month } = payslip;

  if (payslipId !== null) {
    return (
      <Button
        label={t('payslips.open')}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('Payslip', { payslipId })}
      />
    );
  }

  return (
    <Columns>
      <Button
        label={t('payroll.dayByDay')}
        variant="neutral"
        isCompact
        onPress={() => navigation.navigate('PayslipDays', { staffId, month })}
      />
      <Button
        label={t('payroll.adjust')}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('AdjustPayslip', { staffId, month })}
      />
    </Columns>
  );
}

function getChip(t: TFunction, payslip: PayslipSummary): StatusChipProps | undefined {
  if (payslip.isOverDeductionCap) {
    return { label: t('payroll.overCapChip'), tone: 'warning' };
  }

  return payslip.hasPeriodDifference
    ? { label: t('payroll.differenceChip'), tone: 'info' }
    : undefined;
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.gap, padding: spacing.cardPadding, paddingTop: 4 },
});

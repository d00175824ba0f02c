import { formatRupees } from '@dinbahi/domain/money';
import type { PayrollRunSummary } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, GroupedList, Row } from '../../components';
import { getQueryData, QueryFallback } from '../../components/query';
import { useAppNavigation } from '../../navigation';
import { useGetRunProgressQuery } from '../../services/payslipsApi';
import { AmountCard } from '../payroll/AmountCard';
import { describeRunTotal } from '../payroll/describePayroll';
import { describeRunDelivery } from './delivery/describeDelivery';
import { SendPayslipsButton } from './delivery/SendPayslipsButton';
import { MarkAllPaidButton } from './payments/MarkAllPaidButton';
import { PrintAllRow } from './PrintAllRow';
import type { RunProps } from './RunProps';

/** The top of the Payroll tab for a final run: its total, its next step and its progress. */
export function FinalRunSummary({ run }: { run: PayrollRunSummary }): ReactElement {
  const { t } = useTranslation();
  const runKey = { outletId: run.outletId, month: run.month };
  const query = useGetRunProgressQuery(runKey);
  const progress = getQueryData(query);
  const hasPayslips = progress !== undefined && progress.payslipCount > 0;

  return (
    <>
      <AmountCard label={describeRunTotal(t, run)} amountPaise={run.totalNetPaise}>
        {!progress && <QueryFallback query={query} />}
        {hasPayslips && <NextStep runKey={runKey} progress={progress} />}
        <AppText variant="caption" tone="neutral">
          {t('payroll.finalNote')}
        </AppText>
      </AmountCard>
      {hasPayslips && <RunMenu runKey={runKey} progress={progress} outletName={run.outletName} />}
    </>
  );
}

function NextStep(props: RunProps): ReactElement {
  const { t } = useTranslation();

  if (props.progress.unsentCount > 0) {
    return <SendPayslipsButton {...props} />;
  }
  if (props.progress.unpaidCount > 0) {
    return <MarkAllPaidButton {...props} />;
  }
  return <Banner tone="success" message={t('payslips.settled')} />;
}

function RunMenu(props: RunProps & { outletName: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runKey, progress } = props;
  const isPaid = progress.unpaidCount === 0;
  const unpaidDetail = `${t('payslips.payment.stillUnpaid')} · ${formatRupees(progress.unpaidPaise)}`;

  return (
    <GroupedList>
      <Row
        icon="payslip"
        title={t('payslips.runTitle')}
        {...describeRunDelivery(t, progress)}
        onPress={() => navigation.navigate('RunPayslips', { ...runKey, view: 'delivery' })}
      />
      <Row
        icon="cash"
        tone={isPaid ? 'success' : 'warning'}
        title={t('payslips.views.payments')}
        detail={isPaid ? t('payslips.payment.allPaid') : unpaidDetail}
        onPress={() => navigation.navigate('RunPayslips', { ...runKey, view: 'payments' })}
      />
      <PrintAllRow {...props} />
    </GroupedList>
  );
}

import { isUnpaid, type PayslipState, type RunPayslipsView } from '@dinbahi/domain/payslips';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListSection, SegmentedTabs } from '../../components';
import { getQueryData, QuerySectionListScreen } from '../../components/query';
import { formatMonth } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import {
  useGetRunProgressQuery,
  useListRunPayslipsInfiniteQuery,
} from '../../services/payslipsApi';
import { DeliveryRow } from './delivery/DeliveryRow';
import { DeliverySummary } from './delivery/DeliverySummary';
import { PaymentRow } from './payments/PaymentRow';
import { PaymentSummary } from './payments/PaymentSummary';

const VIEWS: RunPayslipsView[] = ['delivery', 'payments'];

export function RunPayslipsScreen({ route }: AppScreenProps<'RunPayslips'>): ReactElement {
  const { t } = useTranslation();
  const { view: initialView, ...runKey } = route.params;
  const [view, setView] = useState(initialView);
  const listQuery = useListRunPayslipsInfiniteQuery({ ...runKey, view });
  const progressQuery = useGetRunProgressQuery(runKey);
  const progress = getQueryData(progressQuery);

  const Summary = view === 'delivery' ? DeliverySummary : PaymentSummary;
  const PayslipRow = view === 'delivery' ? DeliveryRow : PaymentRow;
  const tabs = VIEWS.map((value) => ({ value, label: t(`payslips.views.${value}`) }));

  return (
    <QuerySectionListScreen
      title={t('payslips.runTitle')}
      subtitle={formatMonth(t, runKey.month)}
      query={listQuery}
      onRefresh={() => Promise.all([listQuery.refetch(), progressQuery.refetch()])}
      listHeader={
        <>
          <SegmentedTabs options={tabs} value={view} onChange={setView} />
          {progress && <Summary runKey={runKey} progress={progress} />}
        </>
      }
      getSections={({ pages }) =>
        groupPayslips(
          t,
          view,
          pages.flatMap((page) => page.payslips),
        )
      }
      getKey={(payslip) => payslip.id}
      renderItem={(payslip) => <PayslipRow payslip={payslip} />}
    />
  );
}

function groupPayslips(
  t: TFunction,
  view: RunPayslipsView,
  payslips: PayslipState[],
): ListSection<PayslipState>[] {
  if (view === 'delivery') {
    return [{ key: 'all', title: t('payroll.staffListTitle'), data: payslips }];
  }

  const paidPayslips = payslips.filter((payslip) => !isUnpaid(payslip));

  return [
    { key: 'unpaid', title: t('payslips.payment.unpaid'), data: payslips.filter(isUnpaid) },
    { key: 'paid', title: t('payslips.payment.paid'), data: paidPayslips },
  ];
}

import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Row } from '../../components';
import { QueryListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { formatMonth } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { useListStaffPayslipsInfiniteQuery } from '../../services/payslipsApi';
import { describePayment } from './payments/describePayment';

export function MyPayslipsScreen({ navigation }: AppScreenProps<'MyPayslips'>): ReactElement {
  const { t } = useTranslation();
  const { staffId, businessName } = useMembership();
  const query = useListStaffPayslipsInfiniteQuery(staffId);

  return (
    <QueryListScreen
      title={t('payslips.myTitle')}
      subtitle={businessName}
      query={query}
      getItems={({ pages }) => pages.flatMap((page) => page.payslips)}
      getKey={(payslip) => payslip.id}
      renderItem={(payslip) => (
        <Row
          icon="payslip"
          tone={payslip.payment ? 'success' : 'primary'}
          title={formatMonth(t, payslip.month)}
          detail={describePayment(t, payslip)}
          chip={payslip.isRead ? undefined : { label: t('payslips.new'), tone: 'primary' }}
          value={formatRupees(payslip.netPaise)}
          onPress={() => navigation.navigate('Payslip', { payslipId: payslip.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="payslip"
          title={t('payslips.empty.title')}
          message={t('payslips.empty.message')}
          action={{
            label: t('payslips.empty.action'),
            icon: 'wallet',
            onPress: () => navigation.navigate('Earnings'),
          }}
        />
      }
    />
  );
}

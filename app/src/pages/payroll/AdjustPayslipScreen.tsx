import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import type { AppScreenProps } from '../../navigation';
import { AdjustmentList } from './AdjustmentList';
import { AdvanceRecoverySection } from './AdvanceRecoverySection';
import { ChangedDayList } from './ChangedDayList';
import { DeductionCapNotice } from './DeductionCapNotice';
import { PayslipQueryScreen } from './PayslipQueryScreen';

export function AdjustPayslipScreen({ route }: AppScreenProps<'AdjustPayslip'>): ReactElement {
  const { t } = useTranslation();

  return (
    <PayslipQueryScreen payslipKey={route.params}>
      {(payslip) =>
        payslip.status === 'final' ? (
          <Banner tone="success" icon="lock" message={t('payroll.finalNote')} />
        ) : (
          <>
            <DeductionCapNotice payslip={payslip} />
            <AdvanceRecoverySection payslip={payslip} />
            <AdjustmentList payslip={payslip} />
            <ChangedDayList payslip={payslip} />
          </>
        )
      }
    </PayslipQueryScreen>
  );
}

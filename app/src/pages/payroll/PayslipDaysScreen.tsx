import type { ReactElement } from 'react';

import type { AppScreenProps } from '../../navigation';
import { ChangedDayList } from './ChangedDayList';
import { DayAmountList } from './DayAmountList';
import { PayslipQueryScreen } from './PayslipQueryScreen';
import { RateList } from './RateList';

export function PayslipDaysScreen({ route }: AppScreenProps<'PayslipDays'>): ReactElement {
  return (
    <PayslipQueryScreen payslipKey={route.params}>
      {(payslip) => (
        <>
          <RateList rates={payslip.breakdown.rates} period={payslip.period} />
          <DayAmountList days={payslip.days} lines={payslip} />
          <ChangedDayList payslip={payslip} />
        </>
      )}
    </PayslipQueryScreen>
  );
}

import { PAY_TYPES, type PayType } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, MoneyField } from '../../../components';

export function PayFields({ payType }: { payType: PayType }): ReactElement {
  const { t } = useTranslation();
  const typeOptions = PAY_TYPES.map((value) => ({ value, label: t(`staff.pay.types.${value}`) }));

  // Hourly pay already covers overtime minutes, so their overtime rate is only the extra.
  const overtimeLabels =
    payType === 'hourly'
      ? { label: t('staff.pay.overtimeExtra'), hint: t('staff.pay.overtimeExtraHint') }
      : { label: t('staff.pay.overtime') };

  return (
    <>
      <ChoiceField name="payType" label={t('staff.pay.type')} options={typeOptions} />
      <MoneyField name="ratePaise" label={t(`staff.pay.rates.${payType}`)} />
      <MoneyField name="otRatePerHourPaise" isOptional {...overtimeLabels} />
    </>
  );
}

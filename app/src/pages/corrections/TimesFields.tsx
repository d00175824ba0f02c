import type { CorrectionTimes } from '@dinbahi/domain/corrections';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Columns, IntegerField, TimeField } from '../../components';
import { describeWorkedTime } from './describeTimes';

/** The total makes a mistaken 04:00 for 16:00 visible before it is saved. */
export function TimesFields(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<CorrectionTimes>();
  // The field holds undefined while it is empty, and NaN while its text is not a number.
  const breakMin = values.breakMin || 0;

  return (
    <>
      <Columns>
        <TimeField name="inTime" label={t('corrections.inTime')} />
        <TimeField name="outTime" label={t('corrections.outTime')} />
      </Columns>
      <IntegerField
        name="breakMin"
        label={t('corrections.breakMin')}
        suffix={t('outlets.schedule.minutes')}
      />
      <Banner icon="timer" message={describeWorkedTime(t, { ...values, breakMin })} />
    </>
  );
}

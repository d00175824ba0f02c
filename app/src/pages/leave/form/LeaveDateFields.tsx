import type { LeaveContext, LeaveFormValues } from '@dinbahi/domain/leave';
import { countDays, type DateRange, type LocalDate } from '@dinbahi/domain/time';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, DateField, SwitchField, ValueLine } from '../../../components';
import { formatLeaveDays } from '../describeLeave';

interface LeaveDateFieldsProps {
  context: LeaveContext;
  dayCount: number;
  isPaid: boolean;
}

export function LeaveDateFields({ context, dayCount, isPaid }: LeaveDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<LeaveFormValues>();

  const { range } = context;
  const { joinDate } = context.calendar.employment;
  const isSingleDate = values.from === values.to;

  function setRange({ from, to }: DateRange): void {
    void setValues({ ...values, from, to, halfDay: values.halfDay && from === to });
  }

  function setFrom(from: LocalDate): void {
    setRange({ from, to: isSingleDate || from > values.to ? from : values.to });
  }

  return (
    <Card variant="form">
      <DateField
        name="from"
        label={t('leave.form.from')}
        minDate={joinDate > range.from ? joinDate : range.from}
        maxDate={range.to}
        onChange={setFrom}
      />
      <DateField
        name="to"
        label={t('leave.form.to')}
        minDate={values.from}
        maxDate={range.to}
        onChange={(to) => setRange({ from: values.from, to })}
      />
      {isSingleDate && <SwitchField name="halfDay" label={t('leave.halfDay')} />}
      <View>
        <ValueLine
          isTotal
          label={t(isPaid ? 'leave.form.paidDays' : 'leave.form.unpaidDays')}
          value={formatLeaveDays(t, dayCount)}
        />
        {Math.ceil(dayCount) < countDays(values) && (
          <AppText variant="detail" tone="neutral">
            {t('leave.form.daysOffHint')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

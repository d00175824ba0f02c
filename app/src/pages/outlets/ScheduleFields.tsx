import { DEFAULT_GRACE_MIN, type Schedule } from '@dinbahi/domain/schedule';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, IntegerField, LabeledSwitch, TimeField, WeekdaysField } from '../../components';

const SUGGESTED_BREAK_MIN = 60;

/** Edits the `Schedule` fields of the enclosing Formik form. */
export function ScheduleFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<Schedule>();
  // Not derived from `breakMin`, so that the field stays mounted while the user retypes it.
  const [hasBreak, setHasBreak] = useState(values.breakMin > 0);

  function toggleBreak(isOn: boolean): void {
    setHasBreak(isOn);
    void setFieldValue('breakMin', isOn ? SUGGESTED_BREAK_MIN : 0);
  }

  return (
    <>
      <Columns>
        <TimeField name="shiftStart" label={t('outlets.schedule.shiftStart')} />
        <TimeField
          name="shiftEnd"
          label={t('outlets.schedule.shiftEnd')}
          hint={values.shiftEnd < values.shiftStart ? t('outlets.schedule.nextDay') : undefined}
        />
      </Columns>
      <IntegerField
        name="graceMin"
        placeholder={String(DEFAULT_GRACE_MIN)}
        label={t('outlets.schedule.grace')}
        hint={t('outlets.schedule.graceHint')}
        suffix={t('outlets.schedule.minutes')}
      />
      <LabeledSwitch
        label={t('outlets.schedule.breakQuestion')}
        hint={t('outlets.schedule.breakQuestionHint')}
        value={hasBreak}
        onChange={toggleBreak}
      />
      {hasBreak && (
        <IntegerField
          name="breakMin"
          label={t('outlets.schedule.breakLength')}
          suffix={t('outlets.schedule.minutes')}
        />
      )}
      <WeekdaysField name="weeklyOff" label={t('outlets.schedule.weeklyOff')} />
    </>
  );
}

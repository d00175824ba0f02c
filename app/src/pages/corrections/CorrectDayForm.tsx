import {
  type CalendarDay,
  CORRECTED_CLASSES,
  type CorrectedClass,
} from '@dinbahi/domain/attendance';
import { correctDaySchema, type CorrectionTimes } from '@dinbahi/domain/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, ChoiceField, FormScreen, showToast } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useMembership';
import { formatDate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useCorrectDayMutation } from '../../services/correctionsApi';
import { DayDetail } from '../attendance/DayDetail';
import { buildClassOptions } from './buildClassOptions';
import { getInitialTimes } from './getInitialTimes';
import { ReasonField } from './ReasonField';
import { RunningDayBanner } from './RunningDayBanner';
import { TimesFields } from './TimesFields';

interface CorrectionValues extends CorrectionTimes {
  /** Null to correct by times. */
  class: CorrectedClass | null;
  reason: string;
}

const formSchema = z.preprocess(
  ({ class: dayClass, reason, ...times }: CorrectionValues) =>
    dayClass ? { class: dayClass, reason } : { ...times, reason },
  correctDaySchema,
);

interface CorrectDayFormProps {
  day: CalendarDay;
  staffName: string;
  /** The times of the review or request that opened the form. */
  times: CorrectionTimes | undefined;
}

export function CorrectDayForm({ day, staffName, times }: CorrectDayFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useMembership();
  const [correctDay] = useCorrectDayMutation();

  const initialValues: CorrectionValues = {
    class: times ? null : getInitialClass(day),
    ...(times ?? getInitialTimes(day, timeZone)),
    reason: day.correction?.reason ?? '',
  };
  const form = useApiForm({
    schema: formSchema,
    initialValues,
    async onSubmit(input) {
      await correctDay({ staffId: day.staffId, date: day.date, input }).unwrap();
      showToast(t('corrections.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('corrections.correctDay')}
      subtitle={`${staffName} · ${formatDate(t, day.date)}`}
      submitLabel={t('common.save')}
    >
      <RunningDayBanner day={day} />
      <Card variant="form">
        <ChoiceField
          name="class"
          label={t('corrections.countAs')}
          options={[
            ...buildClassOptions(t, CORRECTED_CLASSES),
            { value: null, label: t('corrections.byTimes'), icon: 'timer' },
          ]}
        />
        {form.values.class === null && <TimesFields />}
      </Card>
      <Card variant="form">
        <ReasonField hint={t('corrections.reasonHint', { name: staffName })} />
      </Card>
      <DayDetail day={day} />
    </FormScreen>
  );
}

/** A scanned day starts with its times, because a class would remove its overtime. */
function getInitialClass({ correction, punches }: CalendarDay): CorrectedClass | null {
  if (correction) {
    return correction.class;
  }
  return punches.length > 0 ? null : 'full';
}

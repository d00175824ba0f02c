import { localDateSchema } from '@dinbahi/domain/api';
import { scheduleSchema, type OwnSchedule, type Schedule } from '@dinbahi/domain/schedule';
import { getDefaultEffectiveFrom, type StaffDetail } from '@dinbahi/domain/staff';
import { findEffectiveEntry, type EffectiveDated } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, ChoiceField, DateField, FormScreen } from '../../../components';
import { QueryFallbackScreen } from '../../../components/query';
import { useEditForm } from '../../../hooks/useEditForm';
import { useSelectedOutlet } from '../../../hooks/useSelectedOutlet';
import { useToday } from '../../../hooks/useToday';
import type { AppScreenProps } from '../../../navigation';
import { useSetOwnScheduleMutation } from '../../../services/staffApi';
import { ScheduleFields } from '../../outlets/ScheduleFields';
import { describeOwnSchedule } from '../describeOwnSchedule';
import { StaffLoader } from '../StaffLoader';
import { HistoryList } from './HistoryList';

interface FormValues extends Schedule, EffectiveDated {
  source: 'outlet' | 'own';
}

// The schedule fields are hidden for the outlet's shift, so they are not validated then.
const formSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('outlet'), effectiveFrom: localDateSchema }),
  scheduleSchema.safeExtend({ source: z.literal('own'), effectiveFrom: localDateSchema }),
]);

export function StaffScheduleScreen({ route }: AppScreenProps<'StaffSchedule'>): ReactElement {
  const { t } = useTranslation();
  const { outlets, query } = useSelectedOutlet();

  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => {
        const outlet = outlets.find(({ id }) => id === staff.outletId);

        return outlet ? (
          <StaffScheduleForm staff={staff} outletSchedule={scheduleSchema.parse(outlet)} />
        ) : (
          <QueryFallbackScreen title={t('staff.schedule.title')} query={query} />
        );
      }}
    </StaffLoader>
  );
}

interface StaffScheduleFormProps {
  staff: StaffDetail;
  outletSchedule: Schedule;
}

function StaffScheduleForm({ staff, outletSchedule }: StaffScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const defaultDate = getDefaultEffectiveFrom(staff.joinDate, useToday());
  const [setOwnSchedule] = useSetOwnScheduleMutation();
  const currentSchedule = findEffectiveEntry(staff.ownSchedules, defaultDate)?.schedule ?? null;

  function toFormValues({ schedule, effectiveFrom }: OwnSchedule): FormValues {
    return { ...(schedule ?? outletSchedule), source: schedule ? 'own' : 'outlet', effectiveFrom };
  }

  const form = useEditForm({
    schema: formSchema,
    initialValues: toFormValues({ schedule: currentSchedule, effectiveFrom: defaultDate }),
    saveInput: (input) =>
      setOwnSchedule({
        staffId: staff.id,
        schedule: input.source === 'own' ? scheduleSchema.parse(input) : null,
        effectiveFrom: input.effectiveFrom,
      }).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.schedule.title')}
      subtitle={staff.name}
      submitLabel={t('common.save')}
    >
      <Card variant="form">
        <ChoiceField
          name="source"
          label={t('staff.schedule.source')}
          hint={
            form.values.source === 'outlet'
              ? `${staff.outletName} · ${describeOwnSchedule(t, outletSchedule)}`
              : undefined
          }
          options={[
            { value: 'outlet', label: t('staff.schedule.outlet') },
            { value: 'own', label: t('staff.schedule.own') },
          ]}
        />
        <DateField
          name="effectiveFrom"
          label={t('staff.effectiveFrom')}
          hint={t('staff.schedule.effectiveFromHint')}
          minDate={staff.joinDate}
        />
      </Card>
      {form.values.source === 'own' && (
        <Card variant="form">
          <ScheduleFields key={form.values.effectiveFrom} />
        </Card>
      )}
      <HistoryList
        title={t('staff.schedule.history')}
        icon="clock"
        entries={staff.ownSchedules}
        describeEntry={({ schedule }) => describeOwnSchedule(t, schedule)}
        onSelect={(entry) => form.setValues(toFormValues(entry))}
      />
    </FormScreen>
  );
}

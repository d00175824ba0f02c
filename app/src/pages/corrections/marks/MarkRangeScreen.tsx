import { markRangeSchema } from '@dinbahi/domain/corrections';
import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceField, DateField, FormScreen, showToast } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useToday';
import { useWorkdayDate } from '../../../hooks/useWorkdayDate';
import { type AppScreenProps, useAppNavigation } from '../../../navigation';
import { useMarkRangeMutation } from '../../../services/correctionsApi';
import { StaffLoader } from '../../staff/StaffLoader';
import { buildClassOptions } from '../buildClassOptions';
import { ReasonField } from '../ReasonField';
import { ScannedDaysBanner } from './ScannedDaysBanner';

export function MarkRangeScreen({ route }: AppScreenProps<'MarkRange'>): ReactElement {
  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => <MarkRangeForm staff={staff} />}
    </StaffLoader>
  );
}

function MarkRangeForm({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const workdayDate = useWorkdayDate(staff.outletId);
  const [markRange] = useMarkRangeMutation();
  const initialDate = staff.endDate ?? workdayDate;
  const dateLimits = { minDate: staff.joinDate, maxDate: staff.endDate ?? today };

  const form = useApiForm({
    schema: markRangeSchema,
    initialValues: { from: initialDate, to: initialDate, class: 'full', reason: '' },
    async onSubmit(input) {
      const { dayCount } = await markRange({ ...input, staffId: staff.id }).unwrap();
      showToast(t('corrections.range.saved', { count: dayCount }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('corrections.range.title')}
      subtitle={staff.name}
      submitLabel={t('common.save')}
    >
      <Card variant="form">
        <DateField name="from" label={t('corrections.range.from')} {...dateLimits} />
        <DateField
          name="to"
          label={t('corrections.range.to')}
          hint={t('corrections.range.skipped')}
          {...dateLimits}
        />
        <ScannedDaysBanner staffId={staff.id} from={form.values.from} to={form.values.to} />
      </Card>
      <Card variant="form">
        <ChoiceField
          name="class"
          label={t('corrections.range.countAs')}
          options={buildClassOptions(t, ['full', 'half', 'absent'])}
        />
        <ReasonField isOptional />
      </Card>
    </FormScreen>
  );
}

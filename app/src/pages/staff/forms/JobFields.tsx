import type { LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, SwitchField } from '../../../components';

export function JobFields({ maxJoinDate }: { maxJoinDate?: LocalDate }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <DateField
        name="joinDate"
        label={t('staff.form.joinDate')}
        hint={t('staff.form.joinDateHint')}
        maxDate={maxJoinDate}
      />
      <SwitchField name="isField" label={t('staff.fieldWorker')} hint={t('staff.form.fieldHint')} />
    </>
  );
}

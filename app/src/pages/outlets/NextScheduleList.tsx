import type { DatedSchedule } from '@dinbahi/domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { formatDate } from '../../i18n';
import { useUpdateOutletMutation } from '../../services/outletsApi';
import { ScheduleList } from './ScheduleList';

export function NextScheduleList({
  outletId,
  effectiveFrom,
  schedule,
}: DatedSchedule & { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [updateOutlet] = useUpdateOutletMutation();

  // An update with no schedule fields applies today's schedule from `effectiveFrom`.
  function cancelChange(): Promise<boolean> {
    return runAction(
      () => updateOutlet({ outletId, effectiveFrom }).unwrap(),
      t('outlets.schedule.nextCancelled'),
    );
  }

  return (
    <ScheduleList
      schedule={schedule}
      title={t('outlets.schedule.next', { date: formatDate(t, effectiveFrom) })}
    >
      <Row icon="close" title={t('outlets.schedule.cancelNext')} onPress={cancelChange} />
    </ScheduleList>
  );
}

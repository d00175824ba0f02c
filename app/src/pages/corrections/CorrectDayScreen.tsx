import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { QueryScreen } from '../../components/query';
import type { AppScreenProps } from '../../navigation';
import { useCalendarDay } from '../attendance/useCalendarDay';
import { CorrectDayForm } from './CorrectDayForm';

export function CorrectDayScreen({ route }: AppScreenProps<'CorrectDay'>): ReactElement {
  const { t } = useTranslation();
  const { staffId, staffName, date, times } = route.params;
  const { day, query } = useCalendarDay(staffId, date);

  return day ? (
    <CorrectDayForm day={day} staffName={staffName} times={times} />
  ) : (
    <QueryScreen title={t('corrections.correctDay')} subtitle={staffName} query={query}>
      {() => <Banner tone="warning" message={t('corrections.errors.day_not_correctable')} />}
    </QueryScreen>
  );
}

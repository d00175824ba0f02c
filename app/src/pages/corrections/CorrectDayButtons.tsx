import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useAppNavigation } from '../../navigation';
import { useRemoveCorrectionMutation } from '../../services/correctionsApi';

interface CorrectDayButtonsProps {
  day: CalendarDay;
  staffName: string;
}

export function CorrectDayButtons({ day, staffName }: CorrectDayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [removeCorrection] = useRemoveCorrectionMutation();
  const { staffId, date } = day;

  async function undoCorrection(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'calendarRemove',
      title: t('corrections.undo.title'),
      message: t('corrections.undo.message'),
      confirmLabel: t('corrections.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        () => removeCorrection({ staffId, date }).unwrap(),
        t('corrections.undo.done'),
      );
    }
  }

  return (
    <>
      {day.correction && (
        <Button
          isCompact
          variant="text"
          icon="calendarRemove"
          label={t('corrections.undo.action')}
          onPress={undoCorrection}
        />
      )}
      <Button
        icon="calendarEdit"
        label={t('corrections.correctDay')}
        onPress={() => navigation.navigate('CorrectDay', { staffId, staffName, date })}
      />
    </>
  );
}

import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, useConfirm } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useRemoveCorrectionMutation } from '../../services/correctionsApi';

export function UndoCorrectionRow({ day }: { day: CalendarDay }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [removeCorrection] = useRemoveCorrectionMutation();

  async function undoCorrection(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'calendarRemove',
      title: t('corrections.undo.title'),
      message: t('corrections.undo.message'),
      confirmLabel: t('corrections.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => removeCorrection(day).unwrap(), t('corrections.undo.done'));
    }
  }

  return (
    <Row
      isDestructive
      icon="calendarRemove"
      title={t('corrections.undo.action')}
      onPress={undoCorrection}
    />
  );
}

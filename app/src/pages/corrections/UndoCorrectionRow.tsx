import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useRemoveCorrectionMutation } from '../../services/correctionsApi';

export function UndoCorrectionRow({ day }: { day: CalendarDay }): ReactElement {
  const { t } = useTranslation();
  const runIfConfirmed = useConfirmedAction();
  const [removeCorrection] = useRemoveCorrectionMutation();

  async function undoIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      icon: 'calendarRemove',
      title: t('corrections.undo.title'),
      message: t('corrections.undo.message'),
      confirmLabel: t('corrections.undo.confirm'),
      isDestructive: true,
      action: () => removeCorrection(day).unwrap(),
      successMessage: t('corrections.undo.done'),
    });
  }

  return (
    <Row
      isDestructive
      icon="calendarRemove"
      title={t('corrections.undo.action')}
      onPress={undoIfConfirmed}
    />
  );
}

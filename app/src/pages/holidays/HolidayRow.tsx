import type { Holiday } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useMembership } from '../../hooks/useMembership';
import { formatDateWithWeekday, joinParts } from '../../i18n';
import { useRemoveHolidayMutation } from '../../services/holidaysApi';

interface HolidayRowProps {
  holiday: Holiday;
  outletName: string | undefined;
}

export function HolidayRow({ holiday, outletName }: HolidayRowProps): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const runIfConfirmed = useConfirmedAction();
  const [removeHoliday] = useRemoveHolidayMutation();

  const { name } = holiday;
  const date = formatDateWithWeekday(t, holiday.date);
  const scope = holiday.outletId === null ? t('common.allOutlets') : outletName;
  const canRemove = membership.role === 'owner' || holiday.outletId === membership.outletId;

  async function removeIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      icon: 'calendarRemove',
      title: t('holidays.removal.title', { name }),
      message: t('holidays.removal.message', { date }),
      confirmLabel: t('holidays.removal.confirm'),
      isDestructive: true,
      action: () => removeHoliday(holiday.id).unwrap(),
      successMessage: t('holidays.removal.done'),
    });
  }

  return (
    <Row
      icon="holiday"
      title={name}
      detail={joinParts([date, scope])}
      trailing={
        canRemove && (
          <IconButton
            icon="delete"
            label={t('holidays.removal.action', { name })}
            variant="plain"
            tone="neutral"
            onPress={removeIfConfirmed}
          />
        )
      }
    />
  );
}

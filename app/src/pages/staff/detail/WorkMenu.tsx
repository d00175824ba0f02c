import type { StaffDetail } from '@dinbahi/domain/staff';
import { findEffectiveEntry, type EffectiveDated } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useSelectedOutlet } from '../../../hooks/useSelectedOutlet';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { describeOwnSchedule } from '../describeOwnSchedule';
import { formatPayRate } from '../formatPayRate';

interface WorkMenuProps {
  staff: StaffDetail;
  isEditable: boolean;
}

export function WorkMenu({ staff, isEditable }: WorkMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { role } = useMembership();
  const { outlets } = useSelectedOutlet();
  const canTransfer = role === 'owner' && outlets.length > 1;
  const ownSchedule = findEffectiveEntry(staff.ownSchedules, today)?.schedule;
  const params = { staffId: staff.id };

  function appendNextChange(text: string, history: EffectiveDated[]): string {
    const nextEntry = history.find(
      ({ effectiveFrom }) => effectiveFrom > today && effectiveFrom > staff.joinDate,
    );

    return nextEntry
      ? `${text}\n${t('staff.detail.changesOn', { date: formatDate(t, nextEntry.effectiveFrom) })}`
      : text;
  }

  return (
    <GroupedList title={t('staff.detail.work')}>
      <Row
        icon="wallet"
        title={t('staff.pay.title')}
        detail={appendNextChange(formatPayRate(t, staff), staff.payHistory)}
        onPress={isEditable ? () => navigation.navigate('StaffPay', params) : undefined}
      />
      <Row
        icon="clock"
        title={t('staff.schedule.title')}
        detail={appendNextChange(describeOwnSchedule(t, ownSchedule), staff.ownSchedules)}
        onPress={isEditable ? () => navigation.navigate('StaffSchedule', params) : undefined}
      />
      <Row
        icon="outlet"
        title={canTransfer ? t('staff.transfer.title') : t('outlets.outlet')}
        detail={appendNextChange(staff.outletName, staff.assignments)}
        onPress={canTransfer ? () => navigation.navigate('TransferStaff', params) : undefined}
      />
    </GroupedList>
  );
}

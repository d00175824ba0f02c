import type { Staff, StaffStatus } from '@dinbahi/domain/staff';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type StatusChipProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import type { Tone } from '../../../theme';
import { describeJob } from '../describeJob';
import { formatPayRate } from '../formatPayRate';
import { isWithoutPhone } from '../isWithoutPhone';

const STATUS_TONES: Record<StaffStatus, Tone> = {
  invited: 'warning',
  active: 'success',
  inactive: 'neutral',
};

export const StaffRow = memo(function StaffRow({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chip: StatusChipProps = isWithoutPhone(staff)
    ? { label: t('staff.noPhone'), tone: 'info' }
    : { label: t(`staff.statuses.${staff.status}`), tone: STATUS_TONES[staff.status] };

  return (
    <Row
      avatarName={staff.name}
      title={staff.name}
      detail={`${describeJob(t, staff)}\n${formatPayRate(t, staff)}`}
      chip={chip}
      onPress={() => navigation.navigate('StaffDetail', { staffId: staff.id })}
    />
  );
});

import type { PunchKind, PunchView } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatTime } from '../../i18n';
import type { Appearance } from '../../theme';

const KIND_APPEARANCE: Record<PunchKind, Appearance> = {
  in: { icon: 'checkIn', tone: 'success' },
  out: { icon: 'checkOut', tone: 'primary' },
  ignored: { icon: 'recurring', tone: 'neutral' },
};

export function PunchRow({ punch }: { punch: PunchView }): ReactElement {
  const { t } = useTranslation();
  const time = formatTime(punch.at, useMembership().timeZone);

  if (punch.status === 'rejected') {
    return (
      <Row
        icon="close"
        tone="error"
        title={t('attendance.scanRejected')}
        detail={t(`attendance.rejections.${punch.reason}`)}
        value={time}
      />
    );
  }

  return (
    <Row
      {...KIND_APPEARANCE[punch.kind]}
      title={t(`attendance.kinds.${punch.kind}`)}
      detail={punch.checkpointName ?? undefined}
      value={time}
    />
  );
}

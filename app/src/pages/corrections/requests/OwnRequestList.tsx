import type { CorrectionRequest, CorrectionRequestStatus } from '@dinbahi/domain/corrections';
import type { LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { formatDate } from '../../../i18n';
import type { Appearance } from '../../../theme';
import { formatTimes } from '../describeTimes';

const STATUS_APPEARANCE: Record<CorrectionRequestStatus, Appearance> = {
  pending: { icon: 'clock', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  superseded: { icon: 'edit', tone: 'info' },
};

interface OwnRequestListProps {
  requests: readonly CorrectionRequest[];
  onSelect: (date: LocalDate) => void;
}

export function OwnRequestList({ requests, onSelect }: OwnRequestListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <GroupedList title={t('corrections.request.listTitle')}>
      {[...requests].reverse().map((request) => (
        <Row
          key={request.id}
          {...STATUS_APPEARANCE[request.status]}
          title={formatDate(t, request.date)}
          detail={formatTimes(t, request)}
          chip={{
            label: t(`corrections.request.statuses.${request.status}`),
            tone: STATUS_APPEARANCE[request.status].tone,
          }}
          onPress={() => onSelect(request.date)}
        />
      ))}
    </GroupedList>
  );
}

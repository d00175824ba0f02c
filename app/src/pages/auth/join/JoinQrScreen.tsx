import type { Staff } from '@dinbahi/domain/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { getQueryData, QueryScreen } from '../../../components/query';
import type { AppScreenProps } from '../../../navigation';
import { useGetStaffQuery } from '../../../services/staffApi';
import { JoinCodePanel } from './JoinCodePanel';

/** This screen and the invite screen below it, which would repeat that the person has joined. */
const INVITE_SCREEN_COUNT = 2;

function JoinProgress({ staff, onDone }: { staff: Staff; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [initialStatus] = useState(staff.status);
  const hasJoined = initialStatus === 'invited' && staff.status === 'active';

  return hasJoined ? (
    <EmptyState
      icon="userCheck"
      tone="success"
      title={t('auth.joinQr.joined', { name: staff.name })}
      message={t('auth.joinQr.joinedMessage')}
      action={{ label: t('common.done'), icon: 'check', onPress: onDone }}
    />
  ) : (
    <JoinCodePanel staff={staff} />
  );
}

export function JoinQrScreen({ navigation, route }: AppScreenProps<'JoinQr'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetStaffQuery(route.params.staffId);

  return (
    <QueryScreen title={t('auth.joinByQr')} subtitle={getQueryData(query)?.name} query={query}>
      {(staff) => <JoinProgress staff={staff} onDone={() => navigation.pop(INVITE_SCREEN_COUNT)} />}
    </QueryScreen>
  );
}

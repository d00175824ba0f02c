import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { RequestSelfieButton } from './RequestSelfieButton';

export function StaffSelfieActions({ staff }: { staff: Staff }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRequest = useMembership().staffId !== staff.id && staff.status === 'active';

  function openHistory(): void {
    navigation.navigate('Selfies', { staffId: staff.id, staffName: staff.name });
  }

  if (staff.status === 'invited') {
    return null;
  }

  return (
    <Columns>
      {canRequest && <RequestSelfieButton staffId={staff.id} variant="tonal" isCompact />}
      <Button
        variant="tonal"
        isCompact
        icon="gallery"
        label={t('selfies.history')}
        onPress={openHistory}
      />
    </Columns>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { useAppNavigation } from '../../../navigation';

export function JoinByQrRow({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Row
      icon="qrCode"
      title={t('staff.invite.joinByQr')}
      detail={t('staff.invite.joinByQrDetail')}
      onPress={() => navigation.navigate('JoinQr', { staffId })}
    />
  );
}

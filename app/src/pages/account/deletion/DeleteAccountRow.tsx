import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';

export function DeleteAccountRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row icon="userRemove" tone="neutral" title={t('accountDeletion.title')} onPress={onPress} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useOpenPrivacyPolicy } from '../../hooks/useOpenPrivacyPolicy';

export function PrivacyPolicyButton(): ReactElement {
  const { t } = useTranslation();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return <Button variant="text" label={t('account.privacyPolicy')} onPress={openPrivacyPolicy} />;
}

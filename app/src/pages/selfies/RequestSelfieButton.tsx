import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useAppNavigation } from '../../navigation';
import { useRequestSelfieMutation } from '../../services/selfiesApi';

interface RequestSelfieButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  staffId: string;
}

/** Asks the person for a selfie and opens the request. If one is pending, it opens that one. */
export function RequestSelfieButton({
  staffId,
  ...buttonProps
}: RequestSelfieButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useApiAction();
  const [requestSelfie] = useRequestSelfieMutation();

  async function sendRequest(): Promise<void> {
    const { id } = await requestSelfie(staffId).unwrap();
    navigation.navigate('SelfieRequest', { selfieRequestId: id });
  }

  return (
    <Button
      {...buttonProps}
      icon="camera"
      label={t('selfies.request')}
      onPress={() => runAction(sendRequest)}
    />
  );
}

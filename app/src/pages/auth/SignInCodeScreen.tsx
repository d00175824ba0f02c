import {
  codeFormSchema,
  SIGN_IN_CODE_LIFETIME_MIN,
  type RequestCodeInput,
} from '@dinbahi/domain/auth';
import { formatPhone } from '@dinbahi/domain/text';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  FormError,
  GroupedList,
  Row,
  Screen,
  TextField,
} from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/session';
import { useVerifySignInCodeMutation } from '../../services/accountApi';
import { ResendCodeButton } from './ResendCodeButton';

interface SignInCodeScreenProps {
  recipient: RequestCodeInput;
  onBack: () => void;
}

export function SignInCodeScreen({ recipient, onBack }: SignInCodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifySignInCodeMutation();
  const channel = recipient.email ? 'email' : 'sms';

  const form = useApiForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async onSubmit({ code }) {
      const signInResult = await verifyCode({ ...recipient, code }).unwrap();
      await dispatch(startSession(signInResult));
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('auth.enterCode')}
        subtitle={recipient.phone ? formatPhone(recipient.phone) : recipient.email}
        onBack={onBack}
      >
        <Banner
          tone="info"
          icon={channel}
          message={t(`auth.${channel}.message`)}
          detail={t(`auth.${channel}.detail`, { minutes: SIGN_IN_CODE_LIFETIME_MIN })}
        />
        <Card variant="form">
          <TextField
            name="code"
            label={t('auth.code')}
            icon="key"
            kind="oneTimeCode"
            autoFocus
            onSubmitEditing={form.submitForm}
          />
          <FormError message={form.status} />
          <Button
            label={t('auth.signIn')}
            icon="signIn"
            variant="dark"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          <ResendCodeButton recipient={recipient} channel={channel} />
        </Card>
        {channel === 'sms' && (
          <GroupedList>
            <Row
              icon="owner"
              title={t('auth.ownerUsesEmail')}
              detail={t('auth.ownerUsesEmailDetail')}
              onPress={onBack}
            />
          </GroupedList>
        )}
      </Screen>
    </FormikProvider>
  );
}

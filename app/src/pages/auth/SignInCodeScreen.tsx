import {
  codeFormSchema,
  SIGN_IN_CODE_LIFETIME_MIN,
  type DeleteAccountWithCodeInput,
  type RequestCodeInput,
} from '@dinbahi/domain/auth';
import { formatPhone } from '@dinbahi/domain/text';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, GroupedList, Row, Screen, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/session';
import { useVerifySignInCodeMutation } from '../../services/accountApi';
import { hasErrorCode } from '../../services/requestError';
import { DeleteAccountRow } from '../account/deletion/DeleteAccountRow';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInActions } from './SignInActions';

interface SignInCodeScreenProps {
  recipient: RequestCodeInput;
  onBack: () => void;
  /** Offered to a deactivated user, who cannot sign in to delete their account. */
  onDeleteAccount?: (input: DeleteAccountWithCodeInput) => void;
}

export function SignInCodeScreen({
  recipient,
  onBack,
  onDeleteAccount,
}: SignInCodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifyCode, { error }] = useVerifySignInCodeMutation();
  const channel = recipient.email ? 'email' : 'sms';
  const deactivatedEmail = hasErrorCode(error, 'staff_deactivated') ? recipient.email : undefined;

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
          <SignInActions submitLabel={t('auth.signIn')} />
          <ResendCodeButton recipient={recipient} channel={channel} />
        </Card>
        {deactivatedEmail && onDeleteAccount && (
          <GroupedList>
            <DeleteAccountRow
              onPress={() => onDeleteAccount({ email: deactivatedEmail, code: form.values.code })}
            />
          </GroupedList>
        )}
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

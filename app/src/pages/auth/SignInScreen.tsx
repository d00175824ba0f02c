import { signInFormSchema, type RequestCodeInput } from '@dinbahi/domain/auth';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, GroupedList, Row, Screen, SegmentedTabs, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { selectIsSessionExpired } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import { useRequestSignInCodeMutation } from '../../services/accountApi';
import { PrivacyPolicyButton } from '../account/PrivacyPolicyButton';
import { BrandRow } from './BrandRow';
import { Greeting } from './Greeting';
import { SignInActions } from './SignInActions';

interface SignInScreenProps {
  onCodeRequested: (recipient: RequestCodeInput) => void;
  /** Omitted by the web version, which has no camera. */
  onJoinByQr?: () => void;
}

export function SignInScreen({ onCodeRequested, onJoinByQr }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [requestCode] = useRequestSignInCodeMutation();

  const form = useApiForm({
    schema: signInFormSchema,
    initialValues: { recipient: '' },
    async onSubmit({ recipient }) {
      await requestCode(recipient).unwrap();
      onCodeRequested(recipient);
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen isCentered>
        <View style={styles.header}>
          <BrandRow />
          <Greeting />
        </View>
        {isSessionExpired && <Banner tone="info" message={t('errors.unauthenticated')} />}
        <Card variant="form">
          <TextField
            name="recipient"
            label={t('auth.phoneOrEmail')}
            hint={t('auth.ownerUsesEmail')}
            icon="user"
            kind="email"
            autoComplete="username"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          <SignInActions submitLabel={t('auth.getCode')} />
        </Card>
        {onJoinByQr && (
          <GroupedList>
            <Row
              icon="qrCode"
              title={t('auth.joinByQr')}
              detail={t('auth.joinByQrDetail')}
              onPress={onJoinByQr}
            />
          </GroupedList>
        )}
        <View style={styles.languageSwitch}>
          <SegmentedTabs options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
        </View>
        <PrivacyPolicyButton />
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 18 },
  languageSwitch: { alignSelf: 'center', minWidth: 200, marginTop: 18 },
});

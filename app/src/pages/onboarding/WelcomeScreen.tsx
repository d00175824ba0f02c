import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Banner, Card, IconTile, Screen } from '../../components';
import type { AppScreenProps } from '../../navigation';
import { selectAccount, selectFormerEmployerName } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import type { IconName } from '../../theme';
import { SignOutMenu } from '../account/SignOutMenu';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function ChoiceCard({ icon, title, detail, onPress }: ChoiceCardProps): ReactElement {
  return (
    <Card variant="status" action={{ label: title, onPress }} style={styles.card}>
      <IconTile icon={icon} size={64} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText tone="neutral" align="center">
        {detail}
      </AppText>
    </Card>
  );
}

export function WelcomeScreen({ navigation }: AppScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const email = useAppSelector(selectAccount)?.user.email;
  const formerEmployerName = useAppSelector(selectFormerEmployerName);

  return (
    <Screen title={t('onboarding.welcome')} subtitle={email ?? undefined}>
      {formerEmployerName && (
        <Banner
          tone="warning"
          message={t('onboarding.accessEnded', { businessName: formerEmployerName })}
        />
      )}
      <ChoiceCard
        icon="outlet"
        title={t('onboarding.ownBusiness')}
        detail={t('onboarding.ownBusinessDetail')}
        onPress={() => navigation.navigate('CreateBusiness')}
      />
      <ChoiceCard
        icon="userCheck"
        title={t('onboarding.invited')}
        detail={t('onboarding.invitedDetail')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <SignOutMenu />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingVertical: 28 },
});

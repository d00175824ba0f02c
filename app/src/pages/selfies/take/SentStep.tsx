import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Screen } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import type { Appearance } from '../../../theme';
import { ResultMark } from '../../scan/ResultMark';
import { useAnnouncement } from '../../scan/useAnnouncement';

type SelfieDelivery = 'pending' | 'received' | 'late';

const DELIVERY_APPEARANCE: Record<SelfieDelivery, Appearance> = {
  pending: { icon: 'sync', tone: 'info' },
  received: { icon: 'check', tone: 'success' },
  late: { icon: 'clock', tone: 'warning' },
};

export function SentStep({ delivery }: { delivery: SelfieDelivery }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, tone } = DELIVERY_APPEARANCE[delivery];
  const title = t(`selfies.sent.${delivery}.title`);

  useAnnouncement(title, 'success');

  const footer = (
    <Button
      variant="dark"
      icon="check"
      label={t('common.done')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen isCentered footer={footer}>
      <View style={styles.summary}>
        <ResultMark key={delivery} icon={icon} tone={tone} />
        <AppText role="heading" aria-live="polite" variant="title" tone={tone} align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" tone="neutral" align="center">
          {t(`selfies.sent.${delivery}.hint`)}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6 },
});

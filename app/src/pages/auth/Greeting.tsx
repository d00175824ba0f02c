import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { useNow } from '../../hooks/useNow';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  // No business is known before sign-in, so this uses the device's time zone.
  const hour = new Date(useNow()).getHours();

  return (
    <View style={styles.greeting}>
      <AppText role="heading" variant="title">
        {t(`auth.greetings.${getDayPeriod(hour)}`)}
      </AppText>
      <AppText tone="neutral">{t('auth.signInPrompt')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 6, paddingTop: 6, paddingBottom: 14 },
});

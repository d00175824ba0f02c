import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme';
import { AppText } from '../display/AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      {message ? (
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 28 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '../../components';
import { createStyleHook, radii, useAppTheme } from '../../theme';

export function BrandRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.logo}>
        <Icon name="scan" color={colors.onPrimary} size={40} isBold />
      </View>
      <View style={styles.texts}>
        <AppText variant="display">{t('common.appName')}</AppText>
        <AppText variant="label" tone="primary">
          {t('auth.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  logo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.statusCard,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components';
import { BrandRow } from '../pages/auth/BrandRow';
import { useAppDispatch } from '../redux/hooks';
import { signOut } from '../redux/session';
import { spacing } from '../theme';

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View style={styles.bar}>
      <View style={styles.brand}>
        <BrandRow />
      </View>
      <Button
        label={t('account.signOut')}
        icon="signOut"
        variant="tonal"
        isCompact
        onPress={() => dispatch(signOut())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 24,
  },
  brand: { flexGrow: 1, flexBasis: 260 },
});

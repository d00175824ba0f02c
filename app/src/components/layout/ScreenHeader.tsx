import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { useGoBack } from './useGoBack';

// A longer title is set smaller, so that the header leaves room for content on a small phone.
const MAX_LARGE_TITLE_LENGTH = 20;

export interface ScreenHeaderProps {
  /** A screen with no title has no header. */
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Replaces the back button's action. A pushed screen shows the button without this. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const handleBack = onBack ?? goBack;
  if (title === undefined) return null;

  return (
    <View style={styles.header}>
      {handleBack && (
        <View style={styles.backButton}>
          <IconButton icon="back" label={t('common.back')} onPress={handleBack} />
        </View>
      )}
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" tone="neutral" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 74,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
  },
  // Aligns the visible circle, not its larger touch target, with the gutter.
  backButton: { marginHorizontal: (sizes.iconButton - sizes.touchTarget) / 2 },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '48%' },
});

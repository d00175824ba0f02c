import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useAppTheme, type IconName, type Tone } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => unknown;
  /** Shown at the right of a pressable banner. */
  actionIcon?: IconName;
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon = TONE_ICONS[tone],
  onPress,
  actionIcon = 'next',
}: BannerProps): ReactElement {
  const { tones } = useAppTheme();
  const style = [styles.banner, { backgroundColor: tones[tone].container }];
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="label" tone={tone} style={detail ? styles.headline : undefined}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone={tone}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return onPress ? (
    <Touchable label={message} accessibilityHint={detail} onPress={onPress} style={style}>
      {content}
      <Icon name={actionIcon} tone={tone} size={16} />
    </Touchable>
  ) : (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  // Not every Devanagari font has a medium weight.
  headline: { fontWeight: '700' },
});

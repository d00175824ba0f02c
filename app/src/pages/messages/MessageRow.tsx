import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconTile, StatusChip, Touchable, type StatusChipProps } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatTime, joinParts } from '../../i18n';
import { createStyleHook, radii, spacing, type IconName, type Tone } from '../../theme';

interface MessageRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  preview: string;
  sentAt: string;
  chip?: StatusChipProps;
  isUnread?: boolean;
  onPress: () => unknown;
}

export function MessageRow({
  icon,
  tone,
  title,
  preview,
  sentAt,
  chip,
  isUnread,
  onPress,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatTime(sentAt, useMembership().timeZone);
  const labels = [isUnread && t('inbox.unread'), title, preview, chip?.label, time];

  return (
    <Touchable label={joinParts(labels, ', ')} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant={isUnread ? 'value' : 'rowTitle'} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" tone={isUnread ? 'primary' : 'neutral'}>
            {time}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
        <AppText variant="detail" tone={isUnread ? undefined : 'neutral'} numberOfLines={2}>
          {preview}
        </AppText>
        {chip && (
          <View style={styles.chip}>
            <StatusChip {...chip} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 13,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  chip: { alignItems: 'flex-start', marginTop: 4 },
}));

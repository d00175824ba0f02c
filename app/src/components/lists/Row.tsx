import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { joinParts } from '../../i18n';
import { sizes, spacing, type IconName, type Tone } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { StatusChip, type StatusChipProps } from '../display/StatusChip';

// In a narrower window, relative to the text size, the chip goes below the value.
const MIN_INLINE_FIGURES_WIDTH = 360;

export interface RowProps {
  title: string;
  detail?: string;
  /** Truncates `title` and `detail`. Without it they wrap. */
  maxLines?: number;
  icon?: IconName;
  /** The tone of the icon tile. */
  tone?: Tone;
  avatarName?: string;
  chip?: StatusChipProps;
  /** A figure at the right: a time or an amount. */
  value?: string;
  /** Rendered outside the pressable area, so it may hold controls of its own. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
}

export function Row({ trailing, onPress, ...content }: RowProps): ReactElement {
  const { title, detail, chip, value, isDestructive } = content;
  const label = joinParts([title, detail, chip?.label, value], ', ');
  const hasChevron = !chip && !value && !trailing && !isDestructive;

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.main}>
          <RowContent {...content} />
          {hasChevron && <Icon name="next" tone="neutral" size={16} />}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.main}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

function RowContent({
  title,
  detail,
  maxLines,
  icon,
  tone,
  avatarName,
  chip,
  value,
  isDestructive,
}: RowProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />}
      {avatarName !== undefined && <Avatar name={avatarName} />}
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          tone={isDestructive ? 'error' : undefined}
          numberOfLines={maxLines}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone="neutral" numberOfLines={maxLines}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {chip || value ? <RowFigures chip={chip} value={value} /> : null}
    </>
  );
}

function RowFigures({ chip, value }: Pick<RowProps, 'chip' | 'value'>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_FIGURES_WIDTH;

  return (
    <View style={[styles.figures, isInline && styles.inlineFigures]}>
      {value ? (
        <AppText variant="value" align="right">
          {value}
        </AppText>
      ) : null}
      {chip && <StatusChip {...chip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.cardPadding,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.control,
    paddingVertical: 11,
  },
  texts: { flex: 1, gap: 1 },
  figures: { alignItems: 'flex-end', rowGap: 2, maxWidth: '44%' },
  inlineFigures: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
});

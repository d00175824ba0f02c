import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../components';
import { formatDate, getDayOfMonth } from '../../i18n';
import { createStyleHook, radii, sizes, useAppTheme } from '../../theme';
import { describeDay } from './describeDay';

interface DayCellProps {
  date: LocalDate;
  /** Undefined for a date that is in the future or outside the person's employment. */
  day: CalendarDay | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ date, day, isSelected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const styles = useStyles();
  const dayOfMonth = getDayOfMonth(date);

  if (!day) {
    return (
      <View style={styles.cell}>
        <AppText variant="value" tone="neutral">
          {dayOfMonth}
        </AppText>
      </View>
    );
  }

  const { label, mark, tone } = describeDay(t, day);
  // A plain mark on an unscanned day is routine for a person with no phone, and gets no icon.
  const correction = day.correction?.reason || day.punches.length > 0 ? day.correction : null;
  const noteLabels = correction
    ? [t('attendance.correctedBy', { name: correction.correctedByName })]
    : day.flags.map((flag) => t(`attendance.flags.${flag}`));

  return (
    <Touchable
      label={[formatDate(t, date), label, ...noteLabels].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: tones[tone].container },
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="value" tone={tone}>
        {dayOfMonth}
      </AppText>
      <AppText variant="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {mark}
      </AppText>
      {noteLabels.length > 0 && (
        <View style={styles.flag}>
          <Icon
            name={correction ? 'edit' : 'warning'}
            tone={correction ? 'info' : 'warning'}
            size={14}
            isBold
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingTop: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
  selected: { borderColor: colors.primary },
  flag: { position: 'absolute', top: -5, right: -5 },
}));

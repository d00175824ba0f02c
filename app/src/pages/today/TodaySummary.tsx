import type { OutletToday, TodayGroup } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, TickRing, Touchable } from '../../components';
import { radii, type Tone, useAppTheme } from '../../theme';

const COUNTED_GROUPS: { group: TodayGroup; tone: Tone }[] = [
  { group: 'absent', tone: 'error' },
  { group: 'late', tone: 'warning' },
  { group: 'onLeave', tone: 'info' },
];

/** With this above and below, a 42-point pill is a 48-point touch target. */
const PILL_HIT_SLOP = 3;

interface TodaySummaryProps {
  today: OutletToday;
  selectedGroup: TodayGroup | null;
  onSelect: (group: TodayGroup | null) => void;
  onMarkAttendance: () => void;
}

export function TodaySummary({
  today,
  selectedGroup,
  onSelect,
  onMarkAttendance,
}: TodaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { counts, entries } = today;

  return (
    <Card variant="status">
      <View style={styles.figures}>
        <TickRing
          value={counts.present}
          total={entries.length - counts.off}
          label={String(counts.present)}
          caption={t('today.present')}
          size={116}
        />
        <View style={styles.pills}>
          {COUNTED_GROUPS.map(({ group, tone }) => {
            const isSelected = group === selectedGroup;
            const { color, container } = tones[tone];

            return (
              <Touchable
                key={group}
                label={`${t(`today.groups.${group}`)}, ${counts[group]}`}
                aria-selected={isSelected}
                hitSlop={PILL_HIT_SLOP}
                onPress={() => onSelect(isSelected ? null : group)}
                style={[
                  styles.pill,
                  { backgroundColor: container, borderColor: isSelected ? color : container },
                ]}
              >
                <AppText variant="rowTitle" tone={tone} style={styles.pillLabel}>
                  {t(`today.groups.${group}`)}
                </AppText>
                <AppText variant="button" tone={tone}>
                  {counts[group]}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
      <Button
        isCompact
        variant="tonal"
        icon="checklist"
        label={t('corrections.register.title')}
        onPress={onMarkAttendance}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  pills: { flex: 1, gap: 2 * PILL_HIT_SLOP },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 42,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  pillLabel: { flex: 1 },
});

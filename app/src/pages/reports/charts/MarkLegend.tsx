import { DAY_CLASSES } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { createStyleHook, spacing } from '../../../theme';
import { MARK_WIDTH, MarkStrip } from './MarkStrip';

export function MarkLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.legend}>
      {DAY_CLASSES.map((dayClass) => (
        <View key={dayClass} style={styles.entry}>
          <MarkStrip days={[dayClass]} width={MARK_WIDTH} />
          <AppText variant="caption" tone="neutral">
            {t(`reports.terms.${dayClass}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, minWidth: '33%' },
}));

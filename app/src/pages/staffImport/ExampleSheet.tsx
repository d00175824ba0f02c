import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { createStyleHook } from '../../theme';

/** Shows what a staff list looks like, and which columns are read. */
export function ExampleSheet(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = t('staffImport.guide.example', { returnObjects: true });

  return (
    <Card>
      <AppText variant="rowTitle">{t('staffImport.guide.title')}</AppText>
      <View style={styles.grid}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} accessible style={rowIndex === 0 ? styles.header : styles.row}>
            {cells.map((cell) => (
              <AppText
                key={cell}
                variant={rowIndex === 0 ? 'label' : 'detail'}
                tone={rowIndex === 0 ? 'primary' : undefined}
                style={styles.cell}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      <AppText variant="detail" tone="neutral">
        {t('staffImport.guide.columns')}
      </AppText>
      <AppText variant="detail" tone="neutral">
        {t('staffImport.guide.preview')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { overflow: 'hidden', borderRadius: 12, backgroundColor: colors.surfaceVariant },
  header: { flexDirection: 'row', backgroundColor: colors.primaryContainer },
  row: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  cell: { flex: 1, paddingLeft: 8, paddingVertical: 8 },
}));

import { type Report, REPORT_TABLES } from '@dinbahi/domain/reports';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, TickRing, ValueLine } from '../../components';
import { DayChart } from './charts/DayChart';
import { MarkLegend } from './charts/MarkLegend';
import { formatFigure } from './formatCells';

export const SummaryCard = memo(function SummaryCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { kind, rows, totals } = report;
  const [mainKey, ...otherKeys] = REPORT_TABLES[kind].highlights;
  const mainLabel = t(`reports.columns.${mainKey}`);
  const mainValue = formatFigure(t, kind, totals, mainKey);

  const otherTotals = otherKeys.map((key) => (
    <ValueLine
      key={key}
      label={t(`reports.columns.${key}`)}
      value={formatFigure(t, kind, totals, key)}
    />
  ));

  if (kind === 'daily-attendance') {
    return (
      <Card variant="status" style={styles.ringCard}>
        <TickRing
          value={totals.presentCount ?? 0}
          total={rows.filter(({ status }) => status !== 'off').length}
          label={mainValue}
          caption={t('today.present')}
          size={116}
        />
        <View style={styles.ringTotals}>{otherTotals}</View>
      </Card>
    );
  }

  return (
    <Card variant="status">
      <View accessible aria-label={`${mainLabel}, ${mainValue}`}>
        <AppText variant="detail" tone="neutral">
          {mainLabel}
        </AppText>
        <AppText variant="display">{mainValue}</AppText>
      </View>
      {otherTotals}
      <DayChart report={report} />
      {kind === 'muster-roll' && <MarkLegend />}
      {rows.some(({ status }) => status === 'draft') && (
        <AppText variant="detail" tone="warning">
          {t('reports.draftNote')}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  ringCard: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  ringTotals: { flex: 1, gap: 14 },
});

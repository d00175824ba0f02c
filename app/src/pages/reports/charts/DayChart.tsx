import { type Report, REPORT_TABLES } from '@dinbahi/domain/reports';
import { addDays, getWeekday, listDates, type LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '../../../components';
import { formatDate, formatWeekday } from '../../../i18n';
import { useAppTheme } from '../../../theme';
import { formatQuantity } from '../formatCells';
import { REPORT_APPEARANCE } from '../reportAppearance';

const DAY_CHART_HEIGHT = 84;
const GRID_LINE_YS = [0.5, DAY_CHART_HEIGHT / 2, DAY_CHART_HEIGHT - 0.5];
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.6;
const DAYS_PER_WEEK = 7;

/** One bar for each date of the report. It renders nothing if every day's total is 0. */
export function DayChart({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { kind, range, dayTotals } = report;
  const { dayUnit } = REPORT_TABLES[kind];
  const maxTotal = Math.max(0, ...dayTotals);
  if (!dayUnit || maxTotal === 0) {
    return null;
  }

  const slotPercent = 100 / dayTotals.length;
  const title = t(dayUnit === 'mark' ? 'reports.chart.presentTitle' : 'reports.chart.title');
  const peak = t('reports.chart.peak', {
    value: formatQuantity(t, maxTotal, dayUnit),
    date: formatDate(t, addDays(range.from, dayTotals.indexOf(maxTotal))),
  });

  return (
    <View accessible role="img" aria-label={`${title}. ${peak}`} style={styles.chart}>
      <View>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="neutral">
          {peak}
        </AppText>
      </View>
      <Svg width="100%" height={DAY_CHART_HEIGHT}>
        {GRID_LINE_YS.map((y) => (
          <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.outlineVariant} />
        ))}
        {dayTotals.map((total, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * DAY_CHART_HEIGHT);

          return (
            total > 0 && (
              <Rect
                key={index}
                x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
                y={DAY_CHART_HEIGHT - height}
                width={`${BAR_WIDTH_RATIO * slotPercent}%`}
                height={height}
                rx={2.5}
                fill={tones[REPORT_APPEARANCE[kind].tone].color}
              />
            )
          );
        })}
      </Svg>
      <DateAxis dates={listDates(range)} />
    </View>
  );
}

/** Names the weekday of each bar for up to a week, and otherwise the first and the last date. */
function DateAxis({ dates }: { dates: LocalDate[] }): ReactElement {
  const { t } = useTranslation();
  const isShort = dates.length <= DAYS_PER_WEEK;
  const labelledDates = dates.filter(
    (_, index) => isShort || index === 0 || index === dates.length - 1,
  );

  return (
    <View style={styles.axis}>
      {labelledDates.map((date) => (
        <AppText
          key={date}
          variant="caption"
          tone="neutral"
          align="center"
          style={isShort && styles.slot}
        >
          {isShort ? formatWeekday(t, getWeekday(date), 'short') : formatDate(t, date)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, marginTop: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  slot: { flex: 1 },
});

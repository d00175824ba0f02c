import {
  COLUMN_UNITS,
  type Report,
  REPORT_TABLES,
  REPORT_TEXTS,
  type ReportRow,
  translateCell,
} from '@dinbahi/domain/reports';
import { listDates, type LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Divider, GroupedList, Row, ValueLine } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateRange, formatDateWithWeekday } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { formatQuantity } from './formatCells';

interface PersonSheetProps {
  report: Report;
  row: ReportRow;
  onClose: () => void;
}

/** Shows the columns of one row of the report's table, and the days that have a quantity. */
export function PersonSheet({ report, row, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const { attributes, figures, highlights, dayUnit } = REPORT_TABLES[report.kind];

  function openAttendance(date: LocalDate): void {
    onClose();
    navigation.navigate('StaffDetail', { staffId: row.staffId, date });
  }

  function openTrail(date: LocalDate): void {
    onClose();
    navigation.navigate('FieldTrail', { staffId: row.staffId, staffName: row.name, date });
  }

  const openDay = report.kind === 'movement' ? openTrail : openAttendance;

  return (
    <BottomSheet
      isOpen
      title={row.name}
      subtitle={`${row.outletName} · ${formatDateRange(t, report.range)}`}
      onClose={onClose}
      footer={
        <Button
          label={t('reports.openAttendance')}
          icon="calendarCheck"
          variant="dark"
          onPress={() => openAttendance(report.range.from)}
        />
      }
    >
      <View style={styles.columns}>
        {[...attributes, ...figures].map((key) => {
          const value = row[key] ?? null;
          const unit = COLUMN_UNITS[key];

          return value === null ? null : (
            <ValueLine
              key={key}
              label={t(`reports.columns.${key}`)}
              value={
                typeof value === 'number'
                  ? formatQuantity(t, value, unit)
                  : translateCell(value, unit, REPORT_TEXTS[language])
              }
              isTotal={key === highlights[0]}
            />
          );
        })}
      </View>
      {dayUnit && (
        <View style={styles.days}>
          <Divider />
          <GroupedList>
            {listDates(report.range).map((date, index) => {
              const value = row.days?.[index];

              return (
                typeof value === 'number' && (
                  <Row
                    key={date}
                    title={formatDateWithWeekday(t, date)}
                    value={formatQuantity(t, value, dayUnit)}
                    onPress={() => openDay(date)}
                  />
                )
              );
            })}
          </GroupedList>
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.gap },
  // Cancels the rows' own padding, so that their text aligns with the sheet's.
  days: { marginHorizontal: -spacing.cardPadding },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWeekday, WEEKDAYS_FROM_MONDAY } from '../../i18n';
import { Chip } from '../controls/Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFormField } from './useFormField';

/** The Formik value is a sorted array of 0 (Sunday) to 6 (Saturday). */
export function WeekdaysField({ name, ...labelProps }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: weekdays, errorCode, setValue } = useFormField<number[]>(name);

  function toggleWeekday(weekday: number): void {
    setValue(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <FieldFrame {...labelProps} errorCode={errorCode}>
      <View style={styles.grid}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Chip
              role="checkbox"
              icon="addCircle"
              isStacked
              label={formatWeekday(t, weekday, 'short')}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
});

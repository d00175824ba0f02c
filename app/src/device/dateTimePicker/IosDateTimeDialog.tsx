import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimeDialogProps } from './DateTimePicker';
import { formatPickerDate, toPickerDates } from './pickerValues';

/** The iOS picker is a plain view that reports every change, so this sheet adds the buttons. */
export function IosDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { mode, languageCode, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { value: initialDate, ...dateRange } = toPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const { colors, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
          <NativePicker
            {...dateRange}
            value={selectedDate}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={`${languageCode}-IN`}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
          <View style={styles.actions}>
            <Button onPress={onCancel} style={styles.fill} contentStyle={styles.button}>
              {cancelLabel}
            </Button>
            <Button
              mode="contained"
              onPress={() => onConfirm(formatPickerDate(selectedDate, mode))}
              style={styles.fill}
              contentStyle={styles.button}
            >
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: 22, borderTopRightRadius: 22, paddingTop: 8 },
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: 10, padding: 18 },
  button: { minHeight: 48 },
});

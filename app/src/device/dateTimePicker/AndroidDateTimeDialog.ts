import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimeDialogProps } from './DateTimePicker';
import { formatPickerDate, toPickerDates } from './pickerValues';

/** Opens once per mount: opening again on a render would reset the user's selection. */
export function AndroidDateTimeDialog(props: DateTimeDialogProps): null {
  const { mode, confirmLabel, cancelLabel, onConfirm, onCancel } = props;

  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerDate(date, mode)));
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

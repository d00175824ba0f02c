import type {
  DateTimeDialogProps,
  DateTimePicker,
} from '@dinbahi/app/src/device/dateTimePicker/DateTimePicker';
import { useLayoutEffect } from 'react';

export interface FakeDateTimePicker extends DateTimePicker {
  /** Confirms the open dialog with `YYYY-MM-DD` or `HH:mm`. Throws outside its date range. */
  pick(value: string): void;
  cancel(): void;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  let openDialog: DateTimeDialogProps | null = null;

  function Dialog(props: DateTimeDialogProps): null {
    useLayoutEffect(() => {
      openDialog = props;
      return () => {
        openDialog = null;
      };
    }, [props]);

    return null;
  }

  function getOpenDialog(): DateTimeDialogProps {
    if (!openDialog) {
      throw new Error('No date or time dialog is open');
    }
    return openDialog;
  }

  return {
    Dialog,
    pick(value) {
      const { minDate = value, maxDate = value, onConfirm } = getOpenDialog();
      if (value < minDate || value > maxDate) {
        throw new Error(`value=${value} is outside minDate=${minDate} to maxDate=${maxDate}`);
      }
      onConfirm(value);
    },
    cancel: () => getOpenDialog().onCancel(),
  };
}

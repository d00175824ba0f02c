import type { ComponentType } from 'react';

/** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode, with no time zone. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  initialValue: string;
  minDate?: string;
  maxDate?: string;
  /** Language of the iOS picker. Android's follows the system language. */
  languageCode: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface DateTimePicker {
  /** Opens when mounted. Unmount it in `onConfirm` and `onCancel`. */
  Dialog: ComponentType<DateTimeDialogProps>;
}

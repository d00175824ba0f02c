import type { DateTimeDialogProps } from '@dinbahi/app/src/device/dateTimePicker/DateTimePicker';
import type { ReactElement } from 'react';

import { Popover } from './Popover';

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return (
    <Popover>
      <form
        action={(formData) => props.onConfirm(String(formData.get('value')))}
        style={{ display: 'contents' }}
      >
        <input
          data-testid="date-time-input"
          name="value"
          type={props.mode}
          defaultValue={props.initialValue}
          min={props.minDate}
          max={props.maxDate}
          required
        />
        <button type="submit">{props.confirmLabel}</button>
      </form>
      <button onClick={props.onCancel}>{props.cancelLabel}</button>
    </Popover>
  );
}
